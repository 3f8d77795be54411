/**
 * Every useful way for the engine to work a track, cheapest first. A reach leaves one unbroken run of the
 * cars that stay untouched (slots `from` to `to`), and can fill any open slot outside that run.
 * `cost` is the number of cars that it disturbs.
 */
export function trackReaches(track) {
  const { slots, openEnd } = track;
  const staying = slots.filter((slot) => slot.stays).map((slot) => slot.index);
  const useful = (from, to) => slots.slice(from, to).some((slot) => slot.accepts || slot.worked);
  const reaches = [{ cost: staying.length, from: 0, to: -1 }];

  // A run starts or ends at a bumper, or where going one car less deep would give something up.
  const isStart = (index, n) => n === 0 || useful(staying[n - 1] + 1, index);
  const isEnd = (index, n) => n === staying.length - 1 || useful(index + 1, staying[n + 1]);
  const starts = openEnd === 'high' ? [0] : staying.filter(isStart);
  const ends = new Set(openEnd === 'low' ? [slots.length - 1] : staying.filter(isEnd));
  for (const from of starts) {
    let untouched = 0;
    for (let to = from; to < slots.length && !slots[to].worked; to += 1) {
      if (slots[to].stays) untouched += 1;
      if (untouched > 0 && ends.has(to)) reaches.push({ cost: staying.length - untouched, from, to });
    }
  }
  return reaches.sort((a, b) => a.cost - b.cost);
}

export const reachedSlots = (track, reach) =>
  track.slots.filter((slot) => slot.accepts && (slot.index < reach.from || slot.index > reach.to));
