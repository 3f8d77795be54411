import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { addDays } from '../../domain/calendar.js';
import { assertRefusal, createCompany, hoursAgo } from './support/company.js';
import { startServer, useServer } from './support/server.js';
import { startSmtpServer } from './support/smtp.js';

const server = useServer();

function upload({ admin, yard }, content, query = '', headers = undefined) {
  const form = new FormData();
  form.set('file', new Blob([content]), 'list.csv');
  return admin.request('POST', `/railcars/import?yardId=${yard.id}${query}`, form, headers);
}
const outcomes = (reply) => reply.body.rows.map((row) => row.outcome).join(' ');
const isPdf = (bytes) => bytes.subarray(0, 5).toString() === '%PDF-';

const LIST = `Week 2;;;;;\n\nCar #;Customer;Arrived;Track;Spot;ETA
wxyx 0101;=Birch Mill;2026-03-04 06:15;Track 1;2;\nWXYX-102;Nobody Known;;;;2026-03-20
WXYU 281440;;;;;\nWXYX 101;;;;;\n`;

test('a list previews without saving, applies once, and its export imports back unchanged', async () => {
  const company = await createCompany(server);
  const { admin, yard } = company;
  const track = await company.addTrack(3);
  await company.addCustomer({ name: '=Birch Mill' });

  const preview = await upload(company, LIST, '&dryRun=true');
  assert.equal(outcomes(preview), 'created created skipped skipped');
  assert.match(preview.body.rows[1].message, /Nobody Known/);
  assert.deepEqual((await admin.get('/railcars')).items, []);

  const keyed = { 'idempotency-key': 'one list' };
  assert.deepEqual((await upload(company, LIST, '', keyed)).body.rows, preview.body.rows);
  assert.deepEqual((await upload(company, LIST, '', keyed)).body.rows, preview.body.rows);
  assertRefusal(await upload(company, 'WXYX 9', '', keyed), 422, 'invalid');
  assert.deepEqual(await company.numbersOn(track), [null, 'WXYX 101', null]);
  const { items } = await admin.get('/railcars?sort=carNumber&direction=asc');
  assert.deepEqual(
    items.map((car) => car.arrivedAt),
    ['2026-03-04T12:15:00.000Z', null],
  );

  const csv = await admin.get(`/railcars/export?yardId=${yard.id}`);
  assert.match(csv.toString(), /'=Birch Mill/);
  assert.equal(outcomes(await upload(company, csv)), 'unchanged unchanged');
  await admin.post(`/railcars/${items[0].id}/release`);
  await admin.post(`/railcars/${items[0].id}/depart`);
  assert.equal(
    outcomes(await upload(company, await admin.get(`/railcars/export?yardId=${yard.id}&state=departed`))),
    'unchanged',
  );
  assert.match((await admin.get('/railcars/import-template')).toString(), /Car number,Customer/);
});

test('an import asks about dates, follows a chosen mapping, and refuses what it cannot take', async () => {
  const company = await createCompany(server);
  const twoWays = 'Car,Arrived\nWXYX 1,02/03/2026\n';
  assertRefusal(await upload(company, twoWays), 422, 'invalid', 'dateOrder');
  assert.match((await upload(company, twoWays, '&dateOrder=dmy')).body.rows[0].message, /2 Mar 2026/);
  const mapped = await upload(company, 'Car,Foo\nWXYX 2,2026-03-05 10:00\n', '&mapping=carNumber:0,arrival:1');
  assert.match(mapped.body.rows[0].message, /Arrived 5 Mar 2026 10:00/);

  assertRefusal(await upload(company, twoWays, '&mapping=colour:1'), 422, 'invalid', 'mapping');
  assertRefusal(await upload(company, Buffer.alloc(5 * 2 ** 20 + 1, 'a')), 413, 'too_large');
  assertRefusal(await upload(company, `Car\n${'WXYX 1\n'.repeat(10_001)}`), 413, 'too_large');
  assertRefusal(await upload(company, ''), 422, 'invalid', 'file');
  const path = `/railcars/import?yardId=${company.yard.id}`;
  assertRefusal(await company.admin.request('POST', path, {}), 422, 'invalid', 'file');
  assertRefusal(await upload({ ...company, admin: await company.addUser('crew') }, 'WXYX 3'), 403, 'forbidden');
  assertRefusal(await upload({ ...company, admin: (await createCompany(server)).admin }, 'WXYX 3'), 404, 'not_found');
});

test('damaged lists and odd mappings never give a server error', async () => {
  const company = await createCompany(server);
  await company.addTrack(3);
  let seed = 6;
  const below = (limit) => (seed = (seed * 48_271) % 2_147_483_647) % limit;
  const mappings = ['', '', '&mapping=arrival:0', '&mapping=carNumber:40,spot:1', '&mapping=carNumber:0,eta:4,track:2'];
  for (let round = 0; round < 120; round += 1) {
    const bytes = Buffer.from(LIST);
    for (let hits = 1 + below(8); hits > 0; hits -= 1) bytes[below(bytes.length)] = below(round % 4 ? 128 : 256);
    const { status } = await upload(company, bytes, mappings[below(mappings.length)]);
    assert.ok([200, 422].includes(status), `round ${round} gave ${status}`);
  }
});

test('a plan becomes a list, is frozen when sent, and its ticks update the board', async () => {
  const company = await createCompany(server);
  const { admin, yard } = company;
  const track = await company.addTrack(3, { openEnd: 'low' });
  const customer = await company.addCustomer();
  await company.addContract(customer);
  const [front, buried] = [await company.addCar(), await company.addCar()];
  await company.place(track.spots[0], front);
  await company.place(track.spots[1], buried);
  await admin.post(`/railcars/${buried.id}/release`);
  const late = await company.addCar({ customerId: customer.id, arrivedAt: hoursAgo(100) });
  const other = await company.addCar();

  const plan = await admin.post('/switch-lists/plan', { yardId: yard.id });
  assert.deepEqual(plan.pulls, [{ railcarId: buried.id, spotId: track.spots[1].id }]);
  assert.deepEqual(plan.disturbed, [front.id]);
  const pins = [{ railcarId: late.id, spotId: track.spots[1].id }];
  const pinned = await admin.post('/switch-lists/plan', { yardId: yard.id, pins });
  assert.deepEqual(pinned.places, [...pins, { railcarId: other.id, spotId: track.spots[2].id }]);

  const path = `/switch-lists/${(await admin.post('/switch-lists', pinned)).id}`;
  const unmailed = await admin.request('POST', `${path}/send`, { to: 'yardmaster@example.com' });
  assert.match(assertRefusal(unmailed, 422, 'invalid').message, /no mail service/);
  assert.equal((await admin.get(path)).status, 'draft');
  await admin.post(`${path}/send`);
  assertRefusal(await admin.request('PATCH', path, plan), 422, 'invalid');
  await (await company.addUser('crew')).post(`${path}/work`, { done: [buried.id, late.id] });
  assert.deepEqual(await company.numbersOn(track), [front.carNumber, late.carNumber, null]);
  assert.equal((await admin.get(`/railcars/${other.id}/events`)).items.at(-1).kind, 'missed');
  assert.equal((await admin.get('/switch-lists?status=worked')).items.length, 1);

  const form = new FormData();
  form.set('ownerType', 'railcar');
  form.set('ownerId', late.id);
  const image = sharp({ create: { width: 40, height: 30, channels: 3, background: 'gray' } });
  form.set('file', new Blob([await image.png().toBuffer()]), 'door.png');
  await admin.post('/photos', form);
  assert.match((await admin.get(`/railcars/${late.id}/record`)).toString('latin1'), /\/Subtype \/Image/);

  const stranger = (await createCompany(server)).admin;
  for (const pdf of [`${path}/pdf`, `/railcars/${late.id}/record`, `/railcars/${buried.id}/record`]) {
    assert.ok(isPdf(await admin.get(pdf)));
    assertRefusal(await stranger.request('GET', pdf), 404, 'not_found');
  }

  const to = addDays(hoursAgo(0).slice(0, 10), 1);
  const { periods } = await admin.get(`/yards/${yard.id}/figures?from=${addDays(to, -9)}&to=${to}`);
  const total = (field) => periods.reduce((sum, period) => sum + Number(period[field]), 0);
  assert.deepEqual(['carsIn', 'carsOut', 'demurrage'].map(total), [4, 1, 100]);
  assert.deepEqual([periods[0].occupied, periods.findLast((period) => period.occupied).occupied], [0, 2]);
});

test('a list says when its e-mail was refused, and can be sent again', async (context) => {
  const smtp = await startSmtpServer();
  const mailing = await startServer({ env: smtp.env });
  context.after(() => mailing.stop().finally(smtp.close));
  const company = await createCompany(mailing);
  const { admin, yard } = company;
  await company.addTrack(2);
  const car = await company.addCar();
  const list = await admin.post('/switch-lists', await admin.post('/switch-lists/plan', { yardId: yard.id }));
  async function send(to) {
    let { mail } = await admin.post(`/switch-lists/${list.id}/send`, { to });
    while (mail.state === 'sending') ({ mail } = await admin.get(`/switch-lists/${list.id}`));
    return mail;
  }

  smtp.refuse('gone@example.com');
  assert.match((await send('gone@example.com')).error, /No such mailbox/);
  assert.equal((await send('yardmaster@example.com')).state, 'sent');
  const { text, attachments } = await smtp.messageTo('yardmaster@example.com');
  assert.match(text, new RegExp(`PLACE +${car.carNumber}`));
  assert.ok(isPdf(attachments[0].content));
});
