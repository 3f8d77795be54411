import { Act } from '../../../domain/actions/define.js';
import { changeCar } from '../../../domain/rail/changeCar.js';
import { liveCar } from '../../../domain/rail/layout.js';
import { moveCars } from '../../../domain/rail/moves.js';
import { editDetails, startVisit } from '../../../domain/rail/visits.js';

const FROM_LIST = 'Imported from a list';

function applyChange(records, yardId, { carNumber, change: { details, arrival, placement } }, act) {
  const times = { arrivedAt: arrival?.at ?? null, arrivalTyped: arrival?.typed ?? false };
  let car = liveCar(records, carNumber);
  if (!car) {
    car = startVisit(records, { yardId, carNumber, ...details, ...times }, act);
  } else {
    car = editDetails(records, car, details, act);
    const event = car.arrivedAt ? { kind: 'corrected' } : { kind: 'arrived', at: times.arrivedAt };
    if (arrival) changeCar(records, car, times, { ...event, reason: FROM_LIST }, act);
  }
  if (placement) {
    const placing = new Act(act, { at: placement.at });
    moveCars(records, [{ railcarId: car.id, spotId: placement.spotId }], placing);
  }
}

/** Makes the changes that `decideRows` found, through the same rules as the board. */
export function applyRows(records, yardId, decided, act) {
  for (const row of decided) if (row.change) applyChange(records, yardId, row, act);
}
