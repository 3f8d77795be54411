export const LIST_LIMITS = { megabytes: 5, rows: 10_000, unpackedMegabytes: 40 };

/** What a column of a car list can hold. The labels are also the headings of the template and of the export. */
export const LIST_FIELDS = {
  carNumber: 'Car number',
  carMark: 'Car initials',
  customer: 'Customer',
  commodity: 'Commodity',
  loadState: 'Load state',
  eta: 'ETA',
  etaTime: 'ETA time of day',
  arrival: 'Arrived',
  arrivalTime: 'Arrival time of day',
  placed: 'Placed',
  released: 'Released',
  departed: 'Departed',
  track: 'Track',
  spot: 'Spot',
  dueOut: 'Due out',
  carType: 'Car type',
  lengthFeet: 'Length (ft)',
  unNumber: 'UN number',
  sightCode: 'Sight code',
  eventDate: 'Event date',
  eventTime: 'Event time of day',
  eventYear: 'Event year',
  eventMonth: 'Event month',
  eventDay: 'Event day',
  eventHour: 'Event hour',
  eventMinute: 'Event minute',
};

export const DATE_ORDERS = { mdy: 'Month first', dmy: 'Day first' };

export const IMPORT_OUTCOMES = {
  created: { label: 'New', tone: 'green' },
  updated: { label: 'Updated', tone: 'sky' },
  unchanged: { label: 'Unchanged', tone: 'grey' },
  skipped: { label: 'Skipped', tone: 'amber' },
  error: { label: 'Error', tone: 'red' },
};
