import { sum, toQuantity } from '../../domain/decimal.js';
import { IN_PLAY } from '../core/ledger/rows.js';
import { contains, pageOf, unpaged } from '../core/paging.js';
import { matching, needRow, rowsOf, sameCompany } from './records.js';

const idsNamed = (db, companyId, table, column, text) =>
  db.selectFrom(table).select('id').where('companyId', '=', companyId).where(contains(column, text));

export async function listShipments({ db, companyId }, { cursor, limit, q, ...filters }) {
  let query = matching(rowsOf(db, companyId, 'shipments'), filters);
  if (q) {
    const customers = idsNamed(db, companyId, 'customers', 'name', q);
    query = query.where((where) => where.or([contains('reference', q), where('customerId', 'in', customers)]));
  }
  const page = await pageOf(query, { orderBy: ['expectedAt', 'id'], descending: true }, { cursor, limit });
  if (!page.items.length) return page;
  const ids = page.items.map((shipment) => shipment.id);
  const lines = await rowsOf(db, companyId, 'shipmentLines')
    .where('shipmentId', 'in', ids)
    .orderBy('position')
    .execute();
  const withLines = (shipment) => ({ ...shipment, lines: lines.filter((line) => line.shipmentId === shipment.id) });
  return { ...page, items: page.items.map(withLines) };
}

export function listItems({ db, companyId }, { cursor, limit, q, ...filters }) {
  let query = matching(rowsOf(db, companyId, 'items').where(IN_PLAY), filters);
  if (q) {
    query = query.where((where) =>
      where.or([
        contains('lot', q),
        where('customerId', 'in', idsNamed(db, companyId, 'customers', 'name', q)),
        where('commodityId', 'in', idsNamed(db, companyId, 'commodities', 'name', q)),
        where('locationId', 'in', idsNamed(db, companyId, 'locations', 'code', q)),
      ]),
    );
  }
  return pageOf(query, { orderBy: ['receivedAt', 'id'] }, { cursor, limit });
}

/** The movements of `itemId` and, before each split that made it, those of the item that it came from. */
function withAncestors(family, itemId) {
  const own = family.filter((movement) => movement.itemId === itemId || movement.fromItemId === itemId);
  const split = own.find((movement) => movement.itemId === itemId && movement.fromItemId);
  if (!split) return own;
  const earlier = withAncestors(family, split.fromItemId).filter((movement) => movement.version < split.version);
  return [...earlier, ...own];
}

export async function listMovements({ db, companyId }, { id, sinceReceipt }) {
  const { rootItemId } = await needRow(db, companyId, 'items', id);
  const family = await rowsOf(db, companyId, 'movements')
    .leftJoin('railcars', sameCompany('railcars', 'movements.railcarId', companyId))
    .leftJoin('shipments', sameCompany('shipments', 'movements.shipmentId', companyId))
    .select(['railcars.carNumber', 'shipments.reference'])
    .where('rootItemId', '=', rootItemId)
    // Only a direct transload has two in one write, and "receive" sorts before "ship".
    .orderBy('at')
    .orderBy('movements.version')
    .orderBy('kind')
    .execute();
  const own = ({ itemId, fromItemId }) => itemId === id || fromItemId === id;
  return unpaged(sinceReceipt ? withAncestors(family, id) : family.filter(own));
}

/** Every open item with its names, by customer and commodity. */
export function stockOnHand({ db, companyId }, { yardId, customerId }) {
  return matching(db.selectFrom('items'), { 'items.companyId': companyId, 'items.yardId': yardId, customerId })
    .where('items.shippedAt', 'is', null)
    .innerJoin('customers', sameCompany('customers', 'items.customerId', companyId))
    .innerJoin('commodities', sameCompany('commodities', 'items.commodityId', companyId))
    .innerJoin('locations', sameCompany('locations', 'items.locationId', companyId))
    .select([
      'customers.name as customer',
      'commodities.name as commodity',
      'unit',
      'code',
      'lot',
      'quantity',
      'receivedAt',
    ])
    .orderBy('customer')
    .orderBy('commodity')
    .orderBy('receivedAt')
    .execute();
}

export async function stockTotals(context, { id: customerId }) {
  await needRow(context.db, context.companyId, 'customers', customerId);
  const totals = new Map();
  for (const { commodity, unit, quantity } of await stockOnHand(context, { customerId })) {
    totals.set(commodity, {
      commodity,
      unit,
      quantity: toQuantity(sum([quantity, totals.get(commodity)?.quantity ?? 0])),
    });
  }
  return unpaged([...totals.values()]);
}

const OLDEST_AT_ONCE = 20;

/** Loads the oldest items that an outbound line can draw on, and gives their ids if they hold `quantity`. */
export async function loadOldestItems(tx, { shipmentLineId, quantity }) {
  const wanted = await tx.run((records) => {
    const { shipmentId, commodityId } = records.need('shipmentLines', shipmentLineId);
    const { customerId, yardId } = records.need('shipments', shipmentId);
    return { customerId, commodityId, yardId };
  });
  const query = matching(rowsOf(tx.db, tx.companyId, 'items').where(IN_PLAY), wanted);
  const oldest = await query.orderBy('receivedAt').orderBy('id').limit(OLDEST_AT_ONCE).execute();
  if (sum(oldest.map((item) => item.quantity)).lt(quantity)) return undefined;
  const ids = oldest.map((item) => item.id);
  await tx.preload('items', 'id', ids);
  return ids;
}
