import { CarsNearFreeTime, CarsPastFreeTime } from './FreeTimeSections';

/** Home, top to bottom. A section fetches its own data, and returns null when it has nothing to say. */
export const HOME_SECTIONS = [
  CarsPastFreeTime,
  CarsNearFreeTime,
  // Cars empty and not released
  // The user's open tasks
  // Today's shipments
];
