/** `can` is the only list of what may be done to a car: the rules check it and the buttons follow it. */
export const CAR_STATES = {
  expected: { label: 'Expected', tone: 'sky', can: ['arrive', 'place', 'edit', 'remove'] },
  waiting: { label: 'Waiting', tone: 'amber', can: ['place', 'release', 'depart', 'edit'] },
  placed: { label: 'On spot', tone: 'green', can: ['place', 'release', 'depart', 'edit'] },
  released: { label: 'Released', tone: 'blue', can: ['place', 'depart', 'edit'] },
  departed: { label: 'Departed', tone: 'grey', can: ['edit'] },
  removed: { label: 'Removed', tone: 'grey', can: [] },
};

export const CAR_STATUSES = ['inbound', 'placed', 'released', 'departed'];

export function carState(car) {
  if (car.voided) return 'removed';
  if (car.status !== 'inbound') return car.status;
  return car.arrivedAt ? 'waiting' : 'expected';
}

export const carCan = (car, verb) => CAR_STATES[carState(car)].can.includes(verb);

export const CAR_TYPES = {
  boxcar: { label: 'Boxcar', lengthFeet: 60 },
  centerbeam: { label: 'Centerbeam', lengthFeet: 80 },
  flatcar: { label: 'Flatcar', lengthFeet: 65 },
  gondola: { label: 'Gondola', lengthFeet: 57 },
  coil: { label: 'Coil car', lengthFeet: 55 },
  covered_hopper: { label: 'Covered hopper', lengthFeet: 60 },
  open_hopper: { label: 'Open hopper', lengthFeet: 53 },
  tank: { label: 'Tank car', lengthFeet: 59 },
  well: { label: 'Well car', lengthFeet: 72 },
  other: { label: 'Other', lengthFeet: 60 },
};

export const carLength = (car) => car.lengthFeet ?? CAR_TYPES[car.carType ?? 'other'].lengthFeet;

export const LOAD_STATES = {
  loaded: { label: 'Loaded', tone: 'green' },
  part: { label: 'Part loaded', tone: 'amber' },
  empty: { label: 'Empty', tone: 'grey' },
};

export const HOLD_KINDS = {
  bad_order: { label: 'Bad order' },
  customer: { label: 'Customer hold' },
  rejected: { label: 'Rejected' },
};

export const OPEN_ENDS = {
  low: { label: 'Open at spot 1' },
  high: { label: 'Open at the last spot' },
  both: { label: 'Open at both ends' },
};

/** An action can be undone when every event that it made is `undoable`. */
export const EVENT_KINDS = {
  expected: { label: 'Expected', undoable: true },
  arrived: { label: 'Arrived', undoable: true },
  placed: { label: 'Placed', undoable: true },
  moved: { label: 'Moved', undoable: true },
  taken_off: { label: 'Taken off spot', undoable: true },
  not_found: { label: 'Not found in a track check', undoable: true },
  released: { label: 'Released', undoable: true },
  departed: { label: 'Departed', undoable: true },
  edited: { label: 'Details changed', undoable: true },
  removed: { label: 'Removed', undoable: true },
  undone: { label: 'Undone', undoable: true },
  unloaded: { label: 'Unloaded', undoable: false },
  loaded: { label: 'Loaded', undoable: false },
  corrected: { label: 'Corrected', undoable: false },
  missed: { label: 'Missed by the railroad', undoable: false },
};
