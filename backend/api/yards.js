import { addYard, updateYard } from '../../domain/actions/yards.js';

export default function yardRoutes(api) {
  api.records('yards', { orderBy: ['name', 'id'] });
  api.action(addYard);
  api.action(updateYard);
}
