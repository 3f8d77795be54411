import { cheapestReach } from '../../../domain/switching/cheapestReach.js';

/** Which waiting car is on which slot, while a plan is being searched for. */
export class Seating {
  constructor({ tracks, cars }) {
    this.tracks = tracks;
    this.cars = cars;
    this.slotOf = cars.map(() => null);
    this.carOn = tracks.map((track) => track.slots.map(() => null));
    this.feetLeft = tracks.map((track) => track.feetLeft);
  }

  at(slot) {
    return this.carOn[slot.track][slot.index];
  }

  /** Puts a car on an empty slot, or with null back among the waiting cars. */
  seat(car, slot) {
    const old = this.slotOf[car.index];
    if (old) {
      this.carOn[old.track][old.index] = null;
      this.feetLeft[old.track] += car.feet;
    }
    if (slot) {
      this.carOn[slot.track][slot.index] = car;
      this.feetLeft[slot.track] -= car.feet;
    }
    this.slotOf[car.index] = slot;
  }

  restore(slotOf) {
    for (const car of this.cars) this.seat(car, null);
    for (const car of this.cars) this.seat(car, slotOf[car.index]);
  }

  reach(t) {
    const row = this.carOn[t];
    return cheapestReach(this.tracks[t], (slot) => row[slot.index] !== null);
  }

  get disturbed() {
    return this.tracks.reduce((sum, _, t) => sum + this.reach(t).cost, 0);
  }

  get seated() {
    return this.cars.filter((car) => this.slotOf[car.index]);
  }

  get overLength() {
    return this.feetLeft.some((feet) => feet < 0);
  }
}
