import * as locationActions from '../../domain/actions/locations.js';
import * as stockActions from '../../domain/actions/stock.js';
import { localDate } from '../../domain/calendar.js';
import { id, optional, text } from '../../domain/shapes.js';
import { listItems, listMovements, loadOldestItems, stockOnHand, stockTotals } from '../crud/goods.js';
import { needRow } from '../crud/records.js';
import { pageQuery, pageShape, queryFlag, recordShape } from '../schemas/common.js';
import { CSV_CONTENT_TYPE, toCsv } from '../services/csv.js';

const item = recordShape('items');
const filters = { yardId: optional(id), customerId: optional(id), locationId: optional(id), q: optional(text()) };

const stockColumns = (timezone) => [
  { header: 'Customer', value: (row) => row.customer },
  { header: 'Commodity', value: (row) => row.commodity },
  { header: 'Lot', value: (row) => row.lot },
  { header: 'Location', value: (row) => row.code },
  { header: 'Quantity', value: (row) => row.quantity },
  { header: 'Unit', value: (row) => row.unit },
  { header: 'Received', value: (row) => localDate(row.receivedAt, timezone) },
];

export default function inventoryRoutes(api) {
  api.records('areas', { filters: { yardId: optional(id) }, orderBy: ['name', 'id'] });
  api.records('locations', { filters: { yardId: optional(id), areaId: optional(id) }, orderBy: ['code', 'id'] });
  const { shipGoods, ...otherActions } = { ...locationActions, ...stockActions };
  for (const action of Object.values(otherActions)) api.action(action);
  api.action(shipGoods, {
    work: async (tx, input) =>
      tx.perform(shipGoods, { ...input, oldestItemIds: input.itemId ? undefined : await loadOldestItems(tx, input) }),
  });

  api.read(
    '/inventory',
    { summary: 'List open items, oldest first', query: { ...filters, ...pageQuery }, reply: pageShape(item) },
    listItems,
  );
  api.read(
    '/inventory/export',
    { summary: 'Stock on hand as CSV, by customer', query: { yardId: optional(id), customerId: optional(id) } },
    async (context, input) => {
      const { timezone } = await needRow(context.db, context.companyId, 'companies', context.companyId);
      const rows = await stockOnHand(context, input);
      context.reply.type(CSV_CONTENT_TYPE).header('content-disposition', 'attachment; filename="stock.csv"');
      return toCsv(stockColumns(timezone), rows);
    },
  );
  api.read('/customers/:id/stock', { summary: "A customer's stock on hand in all yards, by commodity" }, stockTotals);
  api.read('/inventory/:id', { summary: 'One item, open or closed', reply: item }, ({ db, companyId }, input) =>
    needRow(db, companyId, 'items', input.id),
  );
  api.read(
    '/inventory/:id/movements',
    {
      summary: "An item's movements, oldest first; `sinceReceipt` adds those from before it was split off",
      query: { sinceReceipt: queryFlag },
      reply: pageShape(recordShape('movements')),
    },
    listMovements,
  );
}
