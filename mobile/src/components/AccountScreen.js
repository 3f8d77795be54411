import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../constants/theme';
import { Logo } from './Logo';
import { Row, Text, useIsWide } from './kit';

/** The frame of the screens that come before a company is open: the app's name above one white card. */
export function AccountScreen({ title, subtitle, children }) {
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const padding = { paddingTop: insets.top + space.xl, paddingBottom: insets.bottom + space.xl };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView role="main" contentContainerStyle={[styles.content, padding]} keyboardShouldPersistTaps="handled">
        <Row gap="lg" style={styles.column}>
          <Logo size={64} />
          <View style={styles.fill}>
            <Text variant="display" color={colors.onBrand}>
              Transload Yard
            </Text>
            <Text color={colors.onBrandMuted}>Every car, on its spot</Text>
          </View>
        </Row>
        <View style={[styles.column, styles.card, wide && styles.roomy]}>
          <View style={styles.heading}>
            <Text variant="title" role="heading" aria-level={1}>
              {title}
            </Text>
            {subtitle ? <Text color={colors.textMuted}>{subtitle}</Text> : null}
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brand },
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, paddingHorizontal: space.lg },
  column: { width: '100%', maxWidth: 460 },
  card: { gap: space.lg, padding: 20, borderRadius: radius.xl, backgroundColor: colors.surface },
  roomy: { padding: space.xxl },
  heading: { gap: space.xs },
});
