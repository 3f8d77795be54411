import { raiseBlueFlag, removeBlueFlag } from '../../domain/actions/blueFlags.js';
import { addTrack, orderTracks, updateSpot, updateSpotRange, updateTrack } from '../../domain/actions/tracks.js';
import { tracksOf } from '../../domain/rail/layout.js';
import { spotView, trackView } from '../../domain/rail/views.js';
import { id, optional } from '../../domain/shapes.js';
import { unpaged } from '../core/paging.js';
import { pageShape } from '../schemas/common.js';
import { spot, track } from '../schemas/tracks.js';

function boardOf(records, yardId) {
  const yards = yardId ? [records.need('yards', yardId)] : records.all('yards');
  return unpaged(yards.flatMap((yard) => tracksOf(records, yard.id)).map((row) => trackView(records, row)));
}

export default function trackRoutes(api, { ledger }) {
  api.read(
    '/tracks',
    {
      summary: 'The board: every track with its spots in order',
      query: { yardId: optional(id) },
      reply: pageShape(track),
    },
    ({ companyId, request, reply }, { yardId }) =>
      ledger.read(companyId, (tx) => {
        const etag = `W/"${tx.epoch}-${tx.seq}"`;
        reply.header('etag', etag).header('cache-control', 'private, no-cache');
        if (request.headers['if-none-match'] !== etag) return tx.run((records) => boardOf(records, yardId));
        reply.code(304);
        return '';
      }),
  );
  api.view('/tracks/:id', { summary: 'One track with its spots', reply: track }, (tx, input) =>
    tx.run((records) => trackView(records, records.need('tracks', input.id))),
  );
  api.action(addTrack, { reply: track });
  api.action(updateTrack, { reply: track });
  api.action(orderTracks);

  api.view('/spots/:id', { summary: 'One spot', reply: spot }, (tx, input) =>
    tx.run((records) => spotView(records, records.need('spots', input.id))),
  );
  api.action(updateSpot, { reply: spot });
  api.action(updateSpotRange, { reply: track });

  api.records('blueFlags', {
    path: '/blue-flags',
    orderBy: ['raisedAt', 'id'],
    descending: true,
    filters: { yardId: optional(id), trackId: optional(id) },
  });
  api.action(raiseBlueFlag);
  api.action(removeBlueFlag);
}
