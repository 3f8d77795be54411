// Requests made from the OpenAPI description, so that tests over every route take in new routes without being edited.
// An input is `{params, query, body}`, and a place in it is a list of keys, like ['body', 'lines', 0, 'quantity'].
import { randomUUID } from 'node:crypto';
import { DAY, toInstant } from '../../../../domain/calendar.js';

// Tried in turn on a text field until the route's own shape accepts one. An address is only ever the test server's.
const plausibleTexts = ({ random, url }) => [
  `Sample ${random.between(1, 1e9)}`,
  String(random.between(1, 9)),
  `WALK ${random.between(1, 999_999)}`,
  `walk${random.between(1, 1e9)}@example.com`,
  ...['true', '1203', '15:00', 'America/Chicago', 'USD', 'CSQU3054383', '42G1', 'carNumber:0', 'x'.repeat(43)],
  url.replace('http:', 'https:'),
];

function parametersIn(place, parameters = []) {
  const found = parameters.filter((parameter) => parameter.in === place);
  const properties = Object.fromEntries(found.map(({ name, schema }) => [name, schema]));
  return { type: 'object', properties, required: found.filter(({ required }) => required).map(({ name }) => name) };
}

/** Every route, with its `name`, its `permission`, its zod `shapes` and one JSON `schema` of its whole input. */
export function operationsOf(app) {
  const { paths } = app.swagger();
  return app.routeTable.map(({ method, path, permission, params, querystring, body, form }) => {
    const { parameters, requestBody, responses } = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const properties = { params: parametersIn('path', parameters), query: parametersIn('query', parameters) };
    if (requestBody) properties.body = Object.values(requestBody.content)[0].schema;
    return {
      name: `${method} ${path}`,
      method,
      path,
      permission,
      creates: 201 in responses,
      isUpload: Boolean(form),
      shapes: { params, query: querystring, body: body ?? form },
      schema: { type: 'object', properties, required: Object.keys(properties) },
    };
  });
}

const plain = (schema) => (schema.anyOf || schema.oneOf ? plain((schema.anyOf ?? schema.oneOf)[0]) : schema);

/** Every `{place, schema}` in a schema, containers included. */
export function placesIn(described, place = []) {
  const schema = plain(described);
  const inner = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [{ place, schema }, ...inner.flatMap(([key, child]) => placesIn(child, [...place, key]))];
}

export function setAt(input, place, value) {
  place.slice(0, -1).reduce((container, key) => container[key], input)[place.at(-1)] = value;
  return input;
}

/** The id of what a request makes, as opposed to one that it refers to. */
export const isNewId = (place) => place[0] === 'body' && /^(id|new\w+Id)$/.test(place.at(-1));

function sampleOf(described, place, world, wanted) {
  const { random } = world;
  const schema = plain(described);
  const inner = (child, key) => sampleOf(child, [...place, key], world, wanted);
  const pastInstant = () => toInstant(Date.now() - random.pick([0, 0, 0, 3, 40, 400]) * DAY);
  if (schema.enum) return random.pick(schema.enum.filter((value) => value !== null));
  if (schema.format === 'uuid') return isNewId(place) ? randomUUID() : world.idFor(place);
  if (schema.format === 'date') return pastInstant().slice(0, 10);
  if (schema.format === 'date-time') return pastInstant();
  if (schema.format === 'binary') return world.upload();
  if (schema.type === 'boolean') return random.fraction() < 0.5;
  if (schema.type === 'array')
    return Array.from({ length: schema.minItems || 1 }, (_, index) => inner(schema.items, index));
  if (/number|integer/.test(schema.type))
    return Math.min((schema.minimum ?? 1) + random.between(0, 4), schema.maximum ?? 9);
  if (schema.type !== 'object') return plausibleTexts(world)[0];

  const isWanted = (key) => [...place, key].every((part, index) => part === wanted[index]);
  const isSent = ([key]) =>
    schema.required?.includes(key) || isWanted(key) || (key !== 'cursor' && random.fraction() < 0.3);
  return Object.fromEntries(
    Object.entries(schema.properties ?? {})
      .filter(isSent)
      .map(([key, child]) => [key, inner(child, key)]),
  );
}

const asSent = (fields) => Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, String(value)]));

/**
 * A random input that the route's shapes accept, with something at the place `wanted`. `world` has `random`, `url`,
 * `idFor(place)` and `upload()`.
 */
export function validInput(operation, world, wanted = []) {
  let issues;
  for (let attempt = 0; attempt < 20; attempt++) {
    const input = sampleOf(operation.schema, [], world, wanted);
    const stringPlaces = new Set(
      placesIn(operation.schema)
        .filter(({ schema }) => schema.type === 'string' && !/uuid|date/.test(schema.format) && !schema.enum)
        .map(({ place }) => place.join()),
    );
    for (const text of [...plausibleTexts(world).slice(1), null]) {
      issues = Object.entries(operation.shapes).flatMap(([part, shape]) => {
        const { error } = shape?.safeParse(part === 'query' ? asSent(input.query) : input[part]) ?? {};
        return (error?.issues ?? []).map(({ path, message }) => ({ place: [part, ...path], message }));
      });
      if (!issues.length) return input;
      for (const { place } of issues) if (stringPlaces.has(place.join())) setAt(input, place, text);
    }
  }
  throw new Error(`Add to plausibleTexts a value that ${operation.name} accepts: ${JSON.stringify(issues)}`);
}

const inUrl = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
const fieldsOf = (fields) => Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);

export function urlOf({ path }, { params, query }) {
  const search = new URLSearchParams(fieldsOf(query).map(([name, value]) => [name, inUrl(value)]));
  return `${path.replace(/:(\w+)/g, (match, name) => encodeURIComponent(inUrl(params[name])))}?${search}`;
}

/** Sends an input as `client`, and gives `{status, body, text}`. */
export async function send(client, operation, input) {
  let { body } = input;
  if (operation.isUpload) {
    body = new FormData();
    for (const [name, value] of fieldsOf(input.body)) body.append(name, value instanceof Blob ? value : inUrl(value));
  }
  const reply = await client.request(operation.method, urlOf(operation, input), body, {
    'idempotency-key': randomUUID(),
  });
  return { ...reply, text: Buffer.isBuffer(reply.body) ? reply.body.toString() : JSON.stringify(reply.body) };
}
