import { checkTrack, inspectCar } from '../../domain/actions/checks.js';
import { id, optional } from '../../domain/shapes.js';
import { carsResult } from '../schemas/railcars.js';

export default function checkRoutes(api) {
  api.action(checkTrack, { reply: carsResult });
  api.action(inspectCar);
  api.records('inspections', { orderBy: ['at', 'id'], descending: true, filters: { railcarId: optional(id) } });
}
