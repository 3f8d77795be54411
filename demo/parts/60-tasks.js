export default async function addTasks({ as, yard, hoursAgo }) {
  const { items: cars } = await as.clerk.get(`/railcars?yardId=${yard.id}`);
  const { items: tracks } = await as.clerk.get(`/tracks?yardId=${yard.id}`);
  const waiting = cars.find((car) => car.status === 'inbound' && car.arrivedAt && !car.holdKind);
  const placed = cars.find((car) => car.status === 'placed');
  const spot = tracks[0].spots.findLast((one) => !one.railcar && !one.standingRailcar && !one.outOfService);
  const add = (type, title, car, more) =>
    as.clerk.post('/tasks', { type, title, assigneeId: as.crew.user.id, linkType: 'railcar', linkId: car.id, ...more });

  await add('spot', `Spot ${waiting.carNumber}`, waiting, { spotId: spot.id, dueAt: hoursAgo(-3) });
  await add('inspect', 'Check the seals', placed, { dueAt: hoursAgo(1), note: 'Both sides, with photos' });
}
