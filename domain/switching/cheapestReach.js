/**
 * The cheapest way to get at every slot that is pulled or filled: the slots `from` to `to` stay untouched, those
 * before are worked from the low end and those after from the high end. A slot has `stays` (a car that stays is on it)
 * and `worked`; `isFilled(slot)` names more worked ones. `cost` is the number of cars disturbed.
 */
export function cheapestReach({ slots, openEnd }, isFilled = () => false) {
  let best = { untouched: -1, from: 0, to: -1 };
  let from = 0;
  let untouched = 0;
  let staying = 0;
  for (let index = 0; index <= slots.length; index += 1) {
    const slot = slots[index];
    if (slot && !slot.worked && !isFilled(slot)) {
      if (slot.stays) untouched += 1;
      continue;
    }
    const allowed = openEnd === 'both' || (openEnd === 'low' ? !slot : from === 0);
    // On a tie the longer run wins, so that the engine goes no further in than it must.
    const longer = untouched === best.untouched && index - 1 - from > best.to - best.from;
    if (allowed && (untouched > best.untouched || longer)) best = { untouched, from, to: index - 1 };
    staying += untouched;
    untouched = 0;
    from = index + 1;
  }
  return { cost: staying - best.untouched, from: best.from, to: best.to };
}
