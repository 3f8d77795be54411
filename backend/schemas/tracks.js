import { z } from 'zod';
import { recordShape } from './common.js';

const briefCar = z.looseObject({ id: z.guid(), carNumber: z.string() }).nullable();

export const spot = recordShape('spots')
  .omit({ companyId: true, version: true })
  .extend({ railcarId: z.guid().nullable(), railcar: briefCar, standingRailcar: briefCar });

export const track = recordShape('tracks').extend({
  feetUsed: z.int(),
  blueFlags: z.array(recordShape('blueFlags')),
  spots: z.array(spot),
});
