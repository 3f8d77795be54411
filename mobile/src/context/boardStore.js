import { create } from 'zustand';
import { serverNow } from './syncStore';

/**
 * `held` is the cars picked up, as they were seen then, so that a move says where each was seen. While `selecting`, a tap
 * on a car adds it to them. `at` is an earlier time for the next write, or null for now.
 */
const IDLE = { held: [], selecting: false, sheet: null, at: null };

export const useBoard = create(() => IDLE);

export const resetBoard = () => useBoard.setState(IDLE);
export const openSheet = (sheet) => useBoard.setState({ sheet });
export const closeSheet = () => useBoard.setState({ sheet: null });
export const setTime = (at) => useBoard.setState({ at });
export const hold = (held) => useBoard.setState({ held, selecting: false, sheet: null });
export const select = (held) => useBoard.setState({ held, selecting: true, sheet: null });

/** Not the screen's ticking clock, which may be older than a flag just raised. */
export const timeOfWrite = (at) => at || serverNow();

export function toggleHeld(car) {
  const { held } = useBoard.getState();
  const others = held.filter((one) => one.id !== car.id);
  useBoard.setState({ held: others.length < held.length ? others : [...held, car] });
}
