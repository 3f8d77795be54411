import { z } from 'zod';
import { instant } from '../../domain/shapes.js';
import { unpaged } from '../core/paging.js';
import { carEvents, pastBoard, yardActivity } from '../crud/history.js';
import { pageQuery, pageShape, recordShape } from '../schemas/common.js';

const events = pageShape(recordShape('railcarEvents'));
const standings = pageShape(
  z.object({
    id: z.guid(),
    carNumber: z.string(),
    spotId: z.guid().nullable(),
    state: z.enum(['waiting', 'placed', 'released']),
  }),
);

export default function historyRoutes(api) {
  api.read('/railcars/:id/events', { summary: "A car's history, oldest first", reply: events }, async (scope, input) =>
    unpaged(await carEvents(scope, input)),
  );
  api.read(
    '/yards/:id/activity',
    { summary: "Every change to a yard's cars, latest first", query: pageQuery, reply: events },
    yardActivity,
  );
  api.read(
    '/yards/:id/past-board',
    { summary: 'The cars in a yard at a past moment, and where each stood', query: { at: instant }, reply: standings },
    async (scope, input) => unpaged(await pastBoard(scope, input)),
  );
}
