import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../constants/theme';
import { IconButton } from './Button';
import { DragArea, GestureRoot } from './DragArea';
import { Overlays } from './Overlays';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

const SLIDE_DISTANCE = 80;
const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 900;

const settle = (offset) =>
  Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' }).start();

function OpenSheet({
  title,
  subtitle,
  onClose,
  footer,
  side = false,
  scroll = true,
  tall = false,
  width = 540,
  children,
}) {
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(wide ? 0 : SLIDE_DISTANCE));
  useEffect(() => settle(offset), [offset]);

  const follow = (distance) => offset.setValue(Math.max(0, distance));
  function release(distance, velocity) {
    settle(offset);
    if (distance > CLOSE_DISTANCE || velocity > CLOSE_VELOCITY) onClose();
  }

  const placement = !wide ? 'bottom' : side ? 'side' : 'centre';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <GestureRoot style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, frames[placement], { paddingTop: insets.top }]}>
          <Pressable aria-hidden focusable={false} tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
          <Animated.View
            style={[
              styles.panel,
              panels[placement],
              wide && { width },
              tall && placement !== 'side' && styles.tall,
              { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
            ]}
          >
            <View>
              <DragArea enabled={!wide} onDrag={follow} onRelease={release} style={styles.header}>
                <View style={[styles.handle, wide && styles.hidden]} />
                <Text variant="title" role="heading" aria-level={2}>
                  {title}
                </Text>
                {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
              </DragArea>
              <IconButton icon="close" label="Close" onPress={() => void onClose()} style={styles.close} />
            </View>
            {scroll ? (
              <ScrollView
                style={styles.body}
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.content]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
        <Overlays />
      </GestureRoot>
    </Modal>
  );
}

/** Slides up on a phone; a centred dialog, or with `side` a panel on the right, at a desk. */
export function Sheet({ visible = true, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

const frames = StyleSheet.create({
  bottom: { justifyContent: 'flex-end', alignItems: 'center' },
  centre: { justifyContent: 'center', alignItems: 'center' },
  side: { alignItems: 'flex-end' },
});

const panels = StyleSheet.create({
  bottom: {
    width: '100%',
    maxWidth: 640,
    maxHeight: '94%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  centre: { maxWidth: '94%', maxHeight: '90%', borderRadius: radius.xl },
  side: { flex: 1, maxWidth: '94%' },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: { overflow: 'hidden', backgroundColor: colors.surface },
  tall: { height: '85%' },
  header: { minHeight: 64, paddingTop: space.xl, paddingBottom: space.sm, paddingLeft: space.lg, paddingRight: 64 },
  handle: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    width: 44,
    height: 5,
    marginLeft: -22,
    borderRadius: radius.round,
    backgroundColor: colors.borderStrong,
  },
  hidden: { display: 'none' },
  close: { position: 'absolute', top: space.md, right: space.sm },
  body: { flexGrow: 1, flexShrink: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
});
