import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { test } from 'node:test';
import WebSocket from 'ws';
import { TABLES } from '../../domain/tables/index.js';
import { createCompany } from './support/company.js';
import { useServer } from './support/server.js';

const server = useServer();

async function listen(token) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  const messages = on(socket, 'message');
  await once(socket, 'open');
  socket.send(token);
  return { socket, next: async () => JSON.parse((await messages.next()).value[0]) };
}

test("a device hears its own company's changes only, until its user is deactivated", async () => {
  const [ours, theirs] = [await createCompany(server), await createCompany(server)];
  const crew = await ours.addUser('crew');
  const { socket, next } = await listen(crew.token);
  const { seq } = await next();
  await theirs.addCar();
  const car = await ours.addCar();
  let change = await next();
  while (change.seq === seq) change = await next();
  assert.deepEqual([change.from, change.rows.railcars.map(({ id }) => id)], [seq, [car.id]]);
  const closed = once(socket, 'close');
  await ours.admin.patch(`/users/${crew.user.id}`, { active: false });
  assert.equal((await closed)[0], 4401);
});

test('a false token gets no connection', async () => {
  const { socket } = await listen('not a token');
  assert.equal((await once(socket, 'close'))[0], 4401);
});

test('a device that was away gets what changed and what was deleted', async () => {
  const { admin, addCustomer } = await createCompany(server);
  const gone = await addCustomer();
  const { seq, epoch } = await admin.get('/sync');
  const added = await addCustomer();
  await admin.delete(`/customers/${gone.id}`);
  const { from, rows, removed } = await admin.get(`/sync?since=${seq}&epoch=${epoch}`);
  assert.deepEqual([from, rows, removed], [seq, { customers: [added] }, { customers: [gone.id] }]);
});

test('the migrations make exactly the columns that the records declare', async () => {
  const made = await server.app.db.introspection.getTables();
  for (const [table, { fields }] of Object.entries(TABLES)) {
    const columns = made.find(({ name }) => name === table).columns.map(({ name }) => name);
    assert.deepEqual(columns.sort(), ['id', 'companyId', 'version', 'inPlay', ...Object.keys(fields)].sort(), table);
  }
});
