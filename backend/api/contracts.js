import { addContract, deleteContract, updateContract } from '../../domain/actions/contracts.js';
import { id, optional } from '../../domain/shapes.js';

export default function contractRoutes(api) {
  api.records('contracts', { orderBy: ['startDate', 'id'], filters: { customerId: optional(id) } });
  api.action(addContract);
  api.action(updateContract);
  api.action(deleteContract);
}
