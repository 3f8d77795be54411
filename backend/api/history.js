import { unpaged } from '../core/paging.js';
import { needRow, rowsOf } from '../crud/records.js';
import { pageShape, recordShape } from '../schemas/common.js';

const events = pageShape(recordShape('railcarEvents'));

export default function historyRoutes(api) {
  api.read(
    '/railcars/:id/events',
    { summary: "A car's history, oldest first", reply: events },
    async (scope, { id }) => {
      const { db, companyId } = scope;
      await needRow(db, companyId, 'railcars', id);
      return unpaged(
        await rowsOf(db, companyId, 'railcarEvents').where('railcarId', '=', id).orderBy('number').execute(),
      );
    },
  );
}
