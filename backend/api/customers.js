import * as actions from '../../domain/actions/customers.js';
import { queryFlag } from '../schemas/common.js';

export default function customerRoutes(api) {
  api.records('customers', { orderBy: ['name', 'id'], filters: { active: queryFlag } });
  api.action(actions.addCustomer);
  api.action(actions.updateCustomer);
  api.action(actions.deleteCustomer);

  api.records('commodities', { orderBy: ['name', 'id'], filters: { active: queryFlag } });
  api.action(actions.addCommodity);
  api.action(actions.updateCommodity);
  api.action(actions.deleteCommodity);
}
