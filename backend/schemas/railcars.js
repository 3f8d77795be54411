import { z } from 'zod';
import { notices, recordShape } from './common.js';

const demurrage = z.looseObject({ days: z.int(), charge: z.string(), freeUntil: z.iso.datetime() }).nullable();
const outcome = { actionId: z.guid(), warnings: notices };

export const car = recordShape('railcars').extend({ demurrage });
export const carResult = car.extend(outcome);
export const carsResult = z.object({ railcars: z.array(car), ...outcome });
