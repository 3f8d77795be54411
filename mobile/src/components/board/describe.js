import { demurrageOf } from '@domain/demurrage.js';
import { closure, warningsFor } from '@domain/rail/fit.js';
import { spotsForCut } from '@domain/rail/arrangements.js';
import { placedCarOn, standingCarOn } from '@domain/rail/layout.js';
import { HOLD_KINDS, LOAD_STATES } from '@domain/rail/vocabulary.js';
import { isPending } from '../../hooks/data';
import { carProgress } from '../goods/common';
import { formatDayTime } from '../../utils/format';
import { DEMURRAGE_TONES, demurrageLabel } from '../cars/DemurragePill';

// Words for the board. Cells get flat values, so that one redraws only when what it says changes.

function clockOf(records, car, now) {
  if (!car.arrivedAt) return { clock: car.etaAt && `ETA ${formatDayTime(car.etaAt)}`, clockTone: 'sky' };
  const owed = demurrageOf(records, car, now);
  return owed && { clock: demurrageLabel(car, owed, now), clockTone: DEMURRAGE_TONES[owed.level] };
}

export function describeCar(records, car, now) {
  const nameIn = (table, id) => id && records.get(table, id)?.name;
  const cargo = [
    nameIn('commodities', car.commodityId),
    carProgress(records, car) ?? LOAD_STATES[car.loadState]?.label,
  ];
  return {
    carId: car.id,
    carNumber: car.carNumber,
    carType: car.carType ?? 'other',
    customer: nameIn('customers', car.customerId),
    cargo: cargo.filter(Boolean).join(' · '),
    hazmat: car.unNumber && `Hazmat ${car.unNumber}`,
    holdLabel: HOLD_KINDS[car.holdKind]?.label,
    released: car.status === 'released',
    lost: car.locationUnknown,
    pending: isPending(car.id),
    ...clockOf(records, car, now),
  };
}

/** For a car on a track. Blue is kept for flags there, so a released car is grey. */
export const toneOfCar = (records, car, now) =>
  car.status === 'released' ? 'grey' : DEMURRAGE_TONES[demurrageOf(records, car, now)?.level ?? 'free'];

const SHORT = {
  track_protected: 'Blue flag',
  spot_out_of_service: 'Out of service',
  commodity_not_served: 'Not for this commodity',
  hazmat_not_allowed: 'Not for hazmat',
  over_length: 'Track too short',
  on_hold: 'Car on hold',
  buries_car: 'Buries a car due out sooner',
};

/** Whether the cars in hand fit from this spot on. */
export function describeFit(records, cars, spot, at) {
  const refusal = closure(records, spot, at);
  if (refusal) return { fit: SHORT[refusal.code], fitTone: 'red' };
  const spots = spotsForCut(records, cars, spot);
  if (!spots) return { fit: placedCarOn(records, spot.id) ? 'Taken' : `No room for ${cars.length}`, fitTone: 'grey' };
  const warnings = cars.flatMap((car, index) => warningsFor(records, car, spots[index]));
  if (warnings.length)
    return { fit: [...new Set(warnings.map(({ code }) => SHORT[code]))].join(', '), fitTone: 'amber' };
  return { fit: standingCarOn(records, spot.id) ? 'Fits once pulled' : 'Fits', fitTone: 'green' };
}
