import { invalid, invalidFields, notFound } from '../../domain/errors.js';
import { isTooDeep, NESTING } from './http/limits.js';

/** Has Fastify check requests with the routes' zod shapes, and answer in the API's own words. */
export function useZodShapes(app) {
  app.setValidatorCompiler(({ schema, httpPart }) => (data) => {
    if (isTooDeep(data)) return { error: invalid(`A request may nest at most ${NESTING} levels`) };
    const { success, data: value, error } = schema.safeParse(data ?? {});
    if (success) return { value };
    return { error: httpPart === 'params' ? notFound() : invalidFields(error.issues) };
  });
  app.setSerializerCompiler(() => JSON.stringify);

  // Many clients name a content type even for an action that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parseJson(request, body, done),
  );
}
