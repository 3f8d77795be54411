import { demurrageOf } from '../demurrage.js';
import { carsOnTrack, feetUsed, flagsOn, placedCarOn, spotsOf, standingCarOn } from './layout.js';

// Records as the API gives them.

export const carView = (records, car, now) => ({ ...car, demurrage: demurrageOf(records, car, now) });

const brief = (car) =>
  car && {
    id: car.id,
    carNumber: car.carNumber,
    status: car.status,
    customerId: car.customerId,
    commodityId: car.commodityId,
    loadState: car.loadState,
  };

export function spotView(records, spot) {
  const { id, trackId, position, label, outOfService, commodityKinds, hazmatAllowed } = spot;
  const car = placedCarOn(records, id);
  return {
    id,
    trackId,
    position,
    label,
    outOfService,
    commodityKinds,
    hazmatAllowed,
    railcarId: car?.id ?? null,
    railcar: brief(car),
    standingRailcar: brief(standingCarOn(records, id)),
  };
}

export const trackView = (records, track) => ({
  ...track,
  feetUsed: feetUsed(carsOnTrack(records, track.id)),
  blueFlags: flagsOn(records, track.id),
  spots: spotsOf(records, track).map((spot) => spotView(records, spot)),
});
