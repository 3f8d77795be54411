import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** Reports a downward drag: its distance in points, and on release its speed in points a second. */
export function DragArea({ enabled, onDrag, onRelease, ...props }) {
  const pan = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY, velocityY }) => onRelease(translationY, velocityY));
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
