import { useRef } from 'react';
import { View } from 'react-native';

// Pointer events do this job in a browser, and keep gesture-handler out of the first download.
export const GestureRoot = View;

export function DragArea({ enabled, onDrag, onRelease, style, ...props }) {
  const start = useRef(null);
  if (!enabled) return <View style={style} {...props} />;

  function finish(distance, timeStamp) {
    if (start.current) onRelease(distance, (1000 * distance) / Math.max(1, timeStamp - start.current.timeStamp));
    start.current = null;
  }
  return (
    <View
      onPointerDown={({ currentTarget, pointerId, clientY, timeStamp }) => {
        currentTarget.setPointerCapture(pointerId);
        start.current = { clientY, timeStamp };
      }}
      onPointerMove={({ clientY }) => start.current && onDrag(clientY - start.current.clientY)}
      onPointerUp={({ clientY, timeStamp }) => finish(clientY - start.current?.clientY, timeStamp)}
      onPointerCancel={({ timeStamp }) => finish(0, timeStamp)}
      style={[style, { touchAction: 'none', userSelect: 'none' }]}
      {...props}
    />
  );
}
