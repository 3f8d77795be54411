import { IN_PLAY } from '../core/ledger/rows.js';
import { contains, pageOf, unpaged } from '../core/paging.js';
import { matching, needRow, rowsOf } from './records.js';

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
  const joined = (table, column) => (join) =>
    join.onRef(`${table}.id`, '=', `movements.${column}`).on(`${table}.companyId`, '=', companyId);
  const family = await rowsOf(db, companyId, 'movements')
    .leftJoin('railcars', joined('railcars', 'railcarId'))
    .leftJoin('shipments', joined('shipments', 'shipmentId'))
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
