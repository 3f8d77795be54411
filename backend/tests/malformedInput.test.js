import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startDemoServer } from './support/demo.js';
import { operationsOf, placesIn, send, setAt, urlOf } from './support/walk/operations.js';
import { worldOf } from './support/walk/world.js';

// For a longer search: INPUT_SEED=7 INPUT_RUNS=300 npm test -- backend/tests/malformedInput.test.js
const SEED = process.env.INPUT_SEED ?? 'release';
const RUNS_A_ROUTE = Number(process.env.INPUT_RUNS ?? 10);

const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '💥'.repeat(15),
  "' or 1=1 --",
  '%_\\',
  '<b>&',
  '=1+1',
  'a\r\nb: c',
  'a/../b',
  '__proto__',
  'constructor',
];
const NUMBERS = [0, -1, 1.5, 0.0001, 0.00001, 2 ** 31, 2 ** 53, 1e308, '9999999999.9999', 'NaN', '1e400', '1,000'];
const DATES = ['0000-00-00', '2026-02-30', '1990-01-01', '2199-12-31', '9999-12-31'];
const INSTANTS = [
  '1990-01-01T00:00:00+23:59',
  '2026-03-08T02:30-06:00',
  '2199-12-31T23:59:59.999999Z',
  '+275760-09-13T00:00:00Z',
];
const SHAPES = [null, undefined, true, [], [null], [[]], {}, { id: null }, { toString: 1, length: -1 }];
const BROKEN_BODIES = [
  ['application/json', '{"name": "cut off'],
  ['application/json', '{"__proto__": {"role": "admin"}}'],
  ['application/json', '['.repeat(50_000) + ']'.repeat(50_000)],
  ['application/json', '"text"'],
  ['text/plain', 'name=x'],
  ['application/xml', '<name/>'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', 'no parts'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\ncut off',
  ],
];

/** What lies on and just past a schema's own limits, and awkward values of its own kind. */
function boundariesOf({ type, format, minimum, maximum, maxLength, maxItems }, valid) {
  if (format === 'binary') return [new Blob([]), valid.slice(0, 40), new Blob(['PK\x03\x04\0\0'])];
  if (format === 'date') return DATES;
  if (format === 'date-time') return INSTANTS;
  if (format === 'uuid') return ['00000000-0000-0000-0000-000000000000', valid.toUpperCase()];
  if (type === 'array') return [2, maxItems ?? 2, (maxItems ?? 2) + 1].map((length) => Array(length).fill(valid[0]));
  if (maximum !== undefined) return [minimum, minimum - 1, maximum, maximum + 1];
  return maxLength ? [...TEXTS, 'W'.repeat(maxLength), 'W'.repeat(maxLength + 1)] : [...TEXTS, ...NUMBERS];
}

let server, operations, world;

before(async () => {
  server = await startDemoServer();
  operations = operationsOf(server.app);
  world = await worldOf(server.app, server, operations, SEED);
});
after(() => server.stop());

const describe = (input) => JSON.stringify(input).slice(0, 400);

test('malformed and boundary input on any field of any route gives no 5xx', async () => {
  const { random } = world;
  const faults = [];
  let accepted = 0;
  // Reads come round again, to meet what the writes have stored.
  for (const operation of [...operations, ...operations.filter(({ method }) => method === 'GET')]) {
    const places = placesIn(operation.schema).filter(({ place }) => place.length > 1 || place[0] === 'body');
    for (let run = 0; run < (places.length ? RUNS_A_ROUTE : 1); run++) {
      const { place, schema } = (run > 0 && random.pick(places)) || {};
      const input = world.inputFor(operation, place);
      if (place) {
        const valid = place.reduce((container, key) => container[key], input);
        const anything = [...TEXTS, ...NUMBERS, ...DATES, ...SHAPES];
        setAt(input, place, random.pick(random.fraction() < 0.6 ? boundariesOf(schema, valid) : anything));
      }
      const { status, text } = await send(server.as.admin, operation, input);
      if (status >= 500) faults.push(`${operation.name} ${describe(input)} gave ${status} ${text}`);
      if (status < 300 && operation.method !== 'GET') accepted++;
    }
  }
  assert.deepEqual(faults, []);
  // Otherwise the input has only ever met the first check.
  assert.ok(accepted > 5 * RUNS_A_ROUTE, `only ${accepted} writes were accepted`);
  await server.as.admin.get('/sync');
});

test('a body that is not what it claims to be gives no 5xx', async () => {
  const faults = [];
  for (const operation of operations.filter(({ method }) => method !== 'GET')) {
    const bodies = operation.isUpload
      ? BROKEN_BODIES
      : [world.random.pick(BROKEN_BODIES), world.random.pick(BROKEN_BODIES)];
    for (const [type, body] of bodies) {
      const headers = { authorization: `Bearer ${server.as.admin.token}`, 'content-type': type };
      const url = server.url + urlOf(operation, world.inputFor(operation));
      const reply = await fetch(url, { method: operation.method, headers, body, signal: AbortSignal.timeout(30_000) });
      const text = await reply.text();
      if (reply.status >= 500) faults.push(`${operation.name} ${type} ${describe(body)} gave ${reply.status} ${text}`);
    }
  }
  assert.deepEqual(faults, []);
});
