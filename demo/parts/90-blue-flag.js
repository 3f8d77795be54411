/** Last, because a flag stops the other parts from moving cars on its track. */
export default async function blueFlag(demo) {
  const path = `/tracks/${demo.tracks.steel.id}/blue-flags`;
  demo.blueFlag = await demo.as.nightCrew.post(path, { note: 'Repairing a hand brake', at: demo.hoursAgo(0.5) });
}
