const TRACKS = {
  lumber: { name: 'Lumber Spur', spotCount: 14, lengthFeet: 1150 },
  steel: { name: 'Steel Dock', spotCount: 10, lengthFeet: 650 },
  bulk: { name: 'Bulk Track', spotCount: 16, lengthFeet: 1000 },
  storage: { name: 'Runaround', spotCount: 20, openEnd: 'both' },
};

/** Adds `tracks`, by the keys above, each with its `spots`. */
export default async function tracks(demo) {
  const { admin } = demo.as;
  demo.tracks = {};
  for (const [key, track] of Object.entries(TRACKS)) {
    demo.tracks[key] = await admin.post('/tracks', { yardId: demo.yard.id, ...track });
  }

  const setSpots = async (key, from, to, fields) => {
    demo.tracks[key] = await admin.patch(`/tracks/${demo.tracks[key].id}/spots`, { from, to, ...fields });
  };
  await setSpots('lumber', 1, 14, { commodityKinds: ['lumber'] });
  await setSpots('steel', 1, 10, { commodityKinds: ['steel'] });
  await setSpots('steel', 4, 4, { label: 'Crane' });
  await setSpots('bulk', 1, 16, { commodityKinds: ['bulk'] });
  await setSpots('bulk', 13, 16, { hazmatAllowed: true });
  await setSpots('storage', 20, 20, { outOfService: true });
}
