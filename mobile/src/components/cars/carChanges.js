import { undoAction } from '@domain/actions/placement.js';
import { perform, performAndWait } from '../../hooks/data';
import { toast } from '../kit';

/** Only what a person changed is sent, so that someone else's change to another field is kept. */
export const changedFrom = (car, input) =>
  Object.fromEntries(Object.entries(input).filter(([name, value]) => value !== car[name]));

/** Does an action on one car, and says so with its warnings and an Undo. */
export async function performWithUndo(action, input, done) {
  const reply = await perform(action, input);
  const undo = () => performAndWait(undoAction, { id: reply.actionId }).then(() => toast.info('Undone'), toast.error);
  const detail = reply.warnings.map((warning) => warning.message).join('\n');
  toast[detail ? 'warning' : 'success'](`${reply.carNumber} ${done}`, {
    detail,
    action: { label: 'Undo', onPress: undo },
  });
  return reply;
}
