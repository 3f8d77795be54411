import { spotIdOf, spotName } from '@domain/rail/layout.js';
import { carState } from '@domain/rail/vocabulary.js';
import { formatDateTime } from '../../utils/format';

export function whereabouts(records, car) {
  if (spotIdOf(car)) return spotName(records, spotIdOf(car));
  if (car.locationUnknown) return 'Location unknown';
  if (car.voided) return 'This visit did not happen';
  if (car.departedAt) return `Pulled ${formatDateTime(car.departedAt)}`;
  if (carState(car) !== 'expected') return 'On no spot';
  return car.etaAt ? `Due ${formatDateTime(car.etaAt)}` : 'Not here yet';
}
