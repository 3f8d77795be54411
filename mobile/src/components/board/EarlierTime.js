import { setTime, useBoard } from '../../context/boardStore';
import { serverNow } from '../../hooks/data';
import { Button, DateTimeField, Stack } from '../kit';

/** Dates the board's next write. */
export function EarlierTime() {
  const at = useBoard((state) => state.at);
  if (at === null) {
    return (
      <Button
        small
        variant="ghost"
        icon="time-outline"
        title="It happened earlier"
        onPress={() => setTime(serverNow())}
      />
    );
  }
  return (
    <Stack gap="xs">
      <DateTimeField label="When it happened" value={at} onChange={(time) => setTime(time ?? '')} />
      <Button small variant="ghost" title="Use the time now" onPress={() => setTime(null)} />
    </Stack>
  );
}
