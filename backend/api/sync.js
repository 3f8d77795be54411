import { id, integer, optional } from '../../domain/shapes.js';
import { SIGNED_OUT } from '../core/live.js';
import { authenticate } from '../crud/sessions.js';
import { catchUp } from '../crud/sync.js';

const GREETING_MS = 10_000;

export default function syncRoutes(api, app) {
  api.read(
    '/sync',
    {
      summary: 'What changed since a value of the change counter or, without one, every record in play',
      query: {
        since: optional(integer(0, Number.MAX_SAFE_INTEGER)),
        epoch: optional(id),
        pendingActionId: optional(id),
      },
    },
    ({ companyId }, input) => catchUp(app, companyId, input),
  );

  // The first message is the access token, which keeps it out of URLs and logs.
  app.get('/live', { websocket: true, config: { permission: 'anyone' }, schema: { hide: true } }, (socket, request) => {
    const timer = setTimeout(() => socket.close(SIGNED_OUT), GREETING_MS).unref();
    socket.once('message', async (token) => {
      clearTimeout(timer);
      try {
        const caller = await authenticate(app, token.toString());
        if (caller.companyId) await app.live.join(socket, caller);
        else socket.close(SIGNED_OUT);
      } catch (error) {
        if (error.code === 'unauthenticated') return socket.close(SIGNED_OUT);
        request.log.warn({ err: error }, 'live connection failed');
        socket.terminate();
      }
    });
  });
}
