import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../../constants/theme';
import { FloatingButton } from './Button';
import { PhoneHeader, TopBar } from './Header';
import { EmptyState, ErrorState, Loading } from './States';
import { ChromeContext, PlaceContext } from './screenContext';
import { useIsWide } from './useIsWide';

const WIDTHS = { form: layout.form, page: layout.page, full: '100%' };
export const FLOATING_BUTTON_ROOM = 96;

function stateOf({ loading, error, onRetry, empty }) {
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  if (loading) return <Loading />;
  return empty ? <EmptyState {...empty} /> : null;
}

export function Screen(props) {
  const place = useContext(PlaceContext);
  const { strip } = useContext(ChromeContext);
  const { title = place.title, subtitle, onBack = place.onBack, header, headerExtra, fab, footer, children } = props;
  const { scroll = true, width = 'page' } = props;
  const wide = useIsWide();
  const insets = useSafeAreaInsets();

  const actions = (props.actions ?? []).filter(Boolean);
  const state = stateOf(props);
  const shownFooter = state ? null : footer;
  const homeBar = place.aboveTabs && !wide ? 0 : insets.bottom;
  const gutter = wide ? space.xl : space.lg;
  const column = { width: '100%', maxWidth: WIDTHS[width], alignSelf: 'center', paddingHorizontal: gutter };
  const floating = fab && !wide;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {wide ? (
        <TopBar title={title} subtitle={subtitle} onBack={onBack} actions={actions} mainAction={fab} />
      ) : (
        (header ?? (
          <PhoneHeader title={title} subtitle={subtitle} onBack={onBack} actions={actions}>
            {headerExtra}
          </PhoneHeader>
        ))
      )}
      {strip}
      <View role="main" style={[styles.fill, !shownFooter && { marginBottom: homeBar }]}>
        {scroll || state ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              column,
              { paddingTop: gutter, paddingBottom: floating ? FLOATING_BUTTON_ROOM : gutter },
            ]}
          >
            {state ?? children}
          </ScrollView>
        ) : (
          children
        )}
        {floating ? (
          <View style={styles.floating}>
            <FloatingButton {...fab} />
          </View>
        ) : null}
      </View>
      {shownFooter ? (
        <View style={[styles.footer, { paddingBottom: homeBar + space.md }]}>
          <View style={[column, styles.buttons, wide && styles.wideButtons]}>{shownFooter}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg },
  floating: { position: 'absolute', right: space.lg, bottom: space.lg },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  buttons: { gap: space.sm },
  wideButtons: { flexDirection: 'row-reverse', flexWrap: 'wrap', alignItems: 'center' },
});
