import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { assertRefusal } from './support/company.js';
import { ago, createRailYard } from './support/railYard.js';
import { useServer } from './support/server.js';

const server = useServer();
describe('placement', () => {
  let yard;
  before(async () => {
    yard = await createRailYard(server);
  });

  const arrange = (moves, more) =>
    yard.attempt('/railcars/arrange', {
      moves: moves.map(([car, spot]) => ({ railcarId: car.id, spotId: spot?.id ?? null })),
      ...more,
    });
  const codesOf = (reply) => reply.warnings.map((warning) => warning.code);

  test('200 placements on one spot at once have one winner, and the losers leave no car behind', async () => {
    const track = await yard.addTrack(1);
    const replies = await Promise.all(
      Array.from({ length: 200 }, (_, index) =>
        yard.attempt(`/spots/${track.spots[0].id}/place`, { carNumber: `RACE ${index + 1}` }),
      ),
    );
    const winners = replies.filter((reply) => reply.status === 200);
    assert.equal(winners.length, 1);
    for (const reply of replies) if (reply !== winners[0]) assertRefusal(reply, 409, 'spot_taken');
    assert.deepEqual(await yard.numbersOn(track), [winners[0].body.carNumber]);
    assert.equal((await yard.admin.get('/railcars?q=RACE')).items.length, 1);
  });

  test('one car sent to 20 spots at once lands on one', async () => {
    const [track, car] = [await yard.addTrack(20), await yard.addCar()];
    const replies = await Promise.all(track.spots.map((spot) => yard.tryPlace(spot, car, { fromSpotId: null })));
    assert.deepEqual(replies.map((reply) => reply.body.error?.code).filter(Boolean), Array(19).fill('car_moved'));
    assert.deepEqual((await yard.numbersOn(track)).filter(Boolean), [car.carNumber]);
  });

  test('a repeated key gives the first reply and does the work once', async () => {
    const { spots } = await yard.addTrack(2);
    const send = (spot) =>
      yard.admin.request('POST', `/spots/${spot.id}/place`, { carNumber: 'ONCE 1' }, { 'idempotency-key': 'once' });
    const [first, ...repeats] = await Promise.all(Array.from({ length: 10 }, () => send(spots[0])));
    await yard.step('release', first.body);
    for (const repeat of [...repeats, await send(spots[0])]) assert.deepEqual(repeat.body, first.body);
    assert.deepEqual(
      (await yard.eventsOf(first.body)).map((event) => event.kind),
      ['arrived', 'placed', 'released'],
    );
    assert.ok((await send(spots[1])).body.error, 'the key is refused for other work');
  });

  test('a cut, a swap, a shove and a take-off are each one write, and all or nothing', async () => {
    const track = await yard.addTrack(3);
    const [one, two, three] = track.spots;
    const [a, b, c] = [await yard.addCar(), await yard.addCar(), await yard.addCar()];
    const expectAfter = async (moves, cars) => {
      const reply = await arrange(moves);
      assert.deepEqual(
        await yard.numbersOn(track),
        cars.map((car) => car?.carNumber ?? null),
      );
      return reply;
    };
    await expectAfter(
      [
        [a, one],
        [b, two],
      ],
      [a, b, null],
    );
    await expectAfter(
      [
        [a, two],
        [b, one],
      ],
      [b, a, null],
    );
    await expectAfter(
      [
        [b, two],
        [a, three],
      ],
      [null, b, a],
    );
    assertRefusal(
      await expectAfter(
        [
          [c, one],
          [b, three],
        ],
        [null, b, a],
      ),
      409,
      'spot_taken',
    );
    assertRefusal(
      await expectAfter(
        [
          [c, one],
          [b, one],
        ],
        [null, b, a],
      ),
      409,
      'spot_taken',
    );
    assertRefusal(
      await expectAfter(
        [
          [c, one],
          [c, null],
        ],
        [null, b, a],
      ),
      422,
      'invalid',
      'moves',
    );
    const { body } = await expectAfter([[b, null]], [null, null, a]);
    assert.equal(body.railcars[0].status, 'inbound');
  });

  test('a move keeps the first times, and is refused when stale or dated before the latest move', async () => {
    const { spots } = await yard.addTrack(3);
    const car = await yard.addCar({ arrivedAt: ago(10) });
    await yard.place(spots[0], car, { at: ago(8) });
    const moved = await yard.place(spots[1], car, { at: ago(4), fromSpotId: spots[0].id });
    assert.deepEqual([moved.arrivedAt, moved.placedAt], [ago(10), ago(8)]);
    assertRefusal(await yard.tryPlace(spots[2], car, { fromSpotId: spots[0].id }), 409, 'car_moved');
    assertRefusal(await yard.tryPlace(spots[2], car, { at: ago(5) }), 409, 'car_moved');
  });

  test('a placement makes an expected car arrive, and moves back only an arrival that nobody typed', async () => {
    const { spots } = await yard.addTrack(3);
    const [expected, untyped] = [await yard.addCar({ arrivedAt: null }), await yard.addCar()];
    assert.equal((await yard.place(spots[0], expected, { at: ago(3) })).arrivedAt, ago(3));
    assert.equal((await yard.place(spots[1], untyped, { at: ago(3) })).arrivedAt, ago(3));
    const typed = await yard.addCar({ arrivedAt: ago(1) });
    assertRefusal(await yard.tryPlace(spots[2], typed, { at: ago(3) }), 422, 'invalid', 'at');
  });

  test('a released car stands until it is pulled, or its spot is filled', async () => {
    const track = await yard.addTrack(3);
    const [one, two, three] = track.spots;
    const [pulled, left] = [await yard.addCar(), await yard.addCar()];
    await arrange([
      [pulled, one],
      [left, two],
    ]);
    const { railcars } = await yard.admin.post('/railcars/release', { railcarIds: [pulled.id, left.id] });
    assert.deepEqual(
      railcars.map((car) => [car.spotId, car.standingSpotId]),
      [
        [null, one.id],
        [null, two.id],
      ],
    );
    assert.equal((await yard.admin.get(`/tracks/${track.id}`)).feetUsed, 120);

    const shoved = await yard.place(three, left);
    assert.deepEqual(
      [shoved.status, shoved.standingSpotId, shoved.releasedAt],
      ['released', three.id, railcars[1].releasedAt],
    );
    await yard.place(one, await yard.addCar(), { departStandingId: pulled.id });
    await yard.place(three, await yard.addCar());
    assert.equal((await yard.reload(pulled)).status, 'departed');
    const { status, standingSpotId } = await yard.reload(left);
    assert.deepEqual([status, standingSpotId], ['released', null]);
  });

  test('a closed spot, another yard and cutting a track short under a car are refused', async () => {
    const [track, car] = [await yard.addTrack(3), await yard.addCar()];
    await yard.admin.patch(`/spots/${track.spots[0].id}`, { outOfService: true });
    assertRefusal(await yard.tryPlace(track.spots[0], car), 409, 'spot_out_of_service');
    const far = await yard.addTrack(1, { yardId: (await yard.admin.post('/yards', { name: 'Far' })).id });
    assertRefusal(await yard.tryPlace(far.spots[0], car), 422, 'invalid');
    await yard.place(track.spots[2], car);
    await yard.step('release', car);
    assertRefusal(
      await yard.admin.request('PATCH', `/tracks/${track.id}`, { spotCount: 2 }),
      422,
      'invalid',
      'spotCount',
    );
  });

  test('an unwise placement is allowed, with a warning for each reason', async () => {
    const { spots } = await yard.addTrack(2, { lengthFeet: 100 });
    const lumber = await yard.addCommodity();
    await yard.admin.patch(`/spots/${spots[0].id}`, { commodityKinds: ['steel'] });
    assert.deepEqual(codesOf(await yard.place(spots[1], await yard.addCar({ dueOutDate: '2030-01-01' }))), []);
    const car = await yard.addCar({
      commodityId: lumber.id,
      unNumber: '1203',
      holdKind: 'bad_order',
      holdReason: 'Brake',
    });
    assert.deepEqual(codesOf(await yard.place(spots[0], car)), [
      'commodity_not_served',
      'hazmat_not_allowed',
      'over_length',
      'on_hold',
      'buries_car',
    ]);
  });

  test('a blue flag stops moves on and off its track from the time it went up, but not a release', async () => {
    const [track, other] = [await yard.addTrack(3), await yard.addTrack(1)];
    const crew = await yard.addUser('crew');
    const [car, early, late] = await Promise.all([1, 2, 3].map(() => yard.addCar({ arrivedAt: ago(9) })));
    await yard.place(track.spots[0], car, { at: ago(8) });
    const crewFlag = await crew.post(`/tracks/${track.id}/blue-flags`, { at: ago(2) });
    const adminFlag = await yard.admin.post(`/tracks/${track.id}/blue-flags`, {});
    assertRefusal(await yard.attempt(`/tracks/${track.id}/blue-flags`, {}, crew), 422, 'invalid');

    assertRefusal(await yard.tryPlace(track.spots[2], late), 409, 'track_protected');
    assertRefusal(await yard.tryPlace(other.spots[0], car), 409, 'track_protected');
    await yard.place(track.spots[1], early, { at: ago(3) });
    await yard.step('release', car);
    assertRefusal(await yard.attempt(`/blue-flags/${adminFlag.id}/remove`, { reason: 'Done' }, crew), 403, 'forbidden');
    await yard.admin.post(`/blue-flags/${adminFlag.id}/remove`, {});
    assertRefusal(await yard.tryStep('depart', car), 409, 'track_protected');
    assertRefusal(await yard.attempt(`/blue-flags/${crewFlag.id}/remove`), 422, 'invalid', 'reason');
    await yard.admin.post(`/blue-flags/${crewFlag.id}/remove`, { reason: 'Went home' });
    assert.equal((await yard.step('depart', car)).status, 'departed');
  });
});
