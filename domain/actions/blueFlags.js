import { z } from 'zod';
import { latest } from '../calendar.js';
import { invalid } from '../errors.js';
import { flagsOn } from '../rail/layout.js';
import { id, optional, text, whenAndWhere } from '../shapes.js';
import { defineAction } from './define.js';

export const raiseBlueFlag = defineAction({
  route: 'POST /tracks/:trackId/blue-flags',
  status: 201,
  permission: 'flags.raise',
  summary: 'Raise your blue flag on a track',
  returns: 'blueFlags',
  shape: z.object({ id: optional(id), note: optional(text()), ...whenAndWhere }),
  describe: (records, input) => `Raise a blue flag on ${records.get('tracks', input.trackId)?.name ?? 'a track'}`,
  apply(records, input, act) {
    const track = records.need('tracks', input.trackId);
    if (track.retired) throw invalid(`${track.name} is retired`);
    if (flagsOn(records, track.id).some((flag) => flag.userId === act.user.id)) {
      throw invalid(`Your flag is already up on ${track.name}`);
    }
    // A clock that runs ahead must not open a gap in the protection.
    const raisedAt = act.at < act.now ? act.at : act.now;
    const flagId = input.id ?? act.newId('flag');
    return records.add('blueFlags', { ...input, id: flagId, yardId: track.yardId, userId: act.user.id, raisedAt });
  },
});

export const removeBlueFlag = defineAction({
  route: 'POST /blue-flags/:id/remove',
  permission: 'flags.raise',
  summary: "Take down your blue flag or, as Admin and with a reason, someone else's",
  returns: 'blueFlags',
  shape: z.object({ reason: optional(text(500)), ...whenAndWhere }),
  describe(records, input) {
    const track = records.get('tracks', records.get('blueFlags', input.id)?.trackId);
    return `Take down a blue flag on ${track?.name ?? 'a track'}`;
  },
  apply(records, { id: flagId, reason }, act) {
    const flag = records.need('blueFlags', flagId);
    if (flag.userId !== act.user.id) {
      act.require('flags.removeAny');
      if (!reason) throw invalid("Say why you are taking down someone else's flag", 'reason');
    }
    if (flag.removedAt) throw invalid('That flag is already down');
    const removedAt = latest(act.at, flag.raisedAt);
    return records.patch('blueFlags', flagId, { removedAt, removedBy: act.user.id, reason });
  },
});
