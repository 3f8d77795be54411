import { followCarArrival, warnOfGoodsAboard } from '../goods/shipments.js';
import { followSpotTasks } from '../crew/tasks.js';

/**
 * What else follows from a change to a car, in the same write. Each is called as
 * `follow(records, { before, car, event }, act)` after every change, undoing ones included; `before` is null for a new car.
 */
export const carFollowers = () => [followSpotTasks, followCarArrival, warnOfGoodsAboard];
