import { MyTasksSection } from '../crew/MyTasksSection';
import { EmptyCars, TodaysShipments } from '../goods/HomeSections';
import { CarsNearFreeTime, CarsPastFreeTime } from './FreeTimeSections';

/** Home, top to bottom. A section fetches its own data, and returns null when it has nothing to say. */
export const HOME_SECTIONS = [CarsPastFreeTime, CarsNearFreeTime, EmptyCars, MyTasksSection, TodaysShipments];
