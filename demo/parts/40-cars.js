// What each kind of car carries, and for whom
const KINDS = {
  lumber: { customer: 'lumber', carType: 'centerbeam' },
  plywood: { customer: 'lumber', carType: 'boxcar' },
  steel: { customer: 'steel', carType: 'coil' },
  rebar: { customer: 'steel', carType: 'gondola' },
  pellets: { customer: 'pellets', carType: 'covered_hopper' },
  ethanol: { customer: 'pellets', carType: 'tank', unNumber: 'UN1170' },
  containers: { customer: 'containers', carType: 'well' },
};

// Times are hours ago. `on` is a track and a spot, and `due` is in days from today.
const CARS = [
  { number: 'TTZX 861204', kind: 'lumber', arrived: 130, on: ['lumber', 14], due: 1 },
  { number: 'TTZX 864417', kind: 'lumber', arrived: 58, on: ['lumber', 13], loadState: 'part', due: 1 },
  { number: 'CN 623981', kind: 'lumber', arrived: 58, on: ['lumber', 12], due: 2 },
  { number: 'TBOX 660158', kind: 'plywood', arrived: 30, on: ['lumber', 11], seals: 'A48211, A48212' },
  { number: 'BCOL 730442', kind: 'lumber', arrived: 30, on: ['lumber', 10], due: 3 },
  { number: 'TTZX 856093', kind: 'lumber', arrived: 76, on: ['lumber', 9], released: 6 },
  { number: 'FBOX 504377', kind: 'plywood', arrived: 76, on: ['lumber', 8], released: 4 },
  { number: 'NS 167320', kind: 'steel', arrived: 100, on: ['steel', 10], hold: ['bad_order', 'Broken hand brake'] },
  { number: 'CSXT 496115', kind: 'steel', arrived: 30, on: ['steel', 9], due: 2 },
  { number: 'GONX 310562', kind: 'rebar', arrived: 8, on: ['steel', 8] },
  { number: 'NS 165874', kind: 'steel', arrived: 54, on: ['steel', 7], released: 9 },
  { number: 'GATX 209448', kind: 'ethanol', arrived: 56, on: ['bulk', 16], due: 4 },
  { number: 'UTLX 645310', kind: 'ethanol', arrived: 56, on: ['bulk', 15], due: 4 },
  { number: 'ACFX 67219', kind: 'pellets', arrived: 175, on: ['bulk', 12], loadState: 'part' },
  { number: 'SHPX 432786', kind: 'pellets', arrived: 104, on: ['bulk', 11], due: 2 },
  { number: 'NAHX 580143', kind: 'pellets', arrived: 31, on: ['bulk', 10] },
  { number: 'SHPX 450927', kind: 'pellets', arrived: 31, on: ['bulk', 9] },
  { number: 'DTTX 724690', kind: 'containers', arrived: 20, on: ['storage', 3], due: 1 },
  { number: 'DTTX 655081', kind: 'containers', arrived: 20, on: ['storage', 4], due: 1 },
  { number: 'ACFX 51836', kind: 'pellets', arrived: 80, on: ['storage', 12], hold: ['customer', 'Awaiting lab test'] },

  { number: 'TTZX 867750', kind: 'lumber', arrived: 7 },
  { number: 'CP 318264', kind: 'lumber', arrived: 7 },
  { number: 'GONX 320918', kind: 'rebar', arrived: 52 },
  { number: 'NAHX 561472', kind: 'pellets', arrived: 3 },

  { number: 'TTZX 862539', kind: 'lumber', eta: -20 },
  { number: 'CSXT 494803', kind: 'steel', eta: -44 },
  { number: 'UTLX 672185', kind: 'ethanol', eta: -68 },
];

const EARLIER_VISITS = 21;
const TRACK_OF = { lumber: 'lumber', steel: 'steel', pellets: 'bulk', containers: 'storage' };
const MARKS = { lumber: 'TTZX', steel: 'NS', pellets: 'SHPX', containers: 'DTTX' };

/** Two months of finished visits, oldest first; some overstayed their free time. */
function earlierVisit(_, index) {
  const kind = Object.keys(TRACK_OF)[index % 4];
  const arrived = 1500 - index * 62;
  const released = arrived - [40, 66, 150, 30, 110][index % 5];
  const number = `${MARKS[kind]} ${410_237 + index * 7919}`;
  return { number, kind, arrived, on: [TRACK_OF[kind], 1], released, departed: released - 20 };
}

async function addCar(demo, { number, kind, arrived, eta, on, released, departed, due, hold = [], ...details }) {
  const { crew } = demo.as;
  const { customer, ...build } = KINDS[kind];
  const [holdKind, holdReason] = hold;
  let car = await crew.post('/railcars', {
    yardId: demo.yard.id,
    carNumber: number,
    ...(eta ? { arrivedAt: null, etaAt: demo.hoursAgo(eta) } : { at: demo.hoursAgo(arrived) }),
    customerId: demo.customers[customer].id,
    commodityId: demo.commodities[kind].id,
    loadState: released ? 'empty' : 'loaded',
    dueOutDate: due && demo.dateIn(due),
    holdKind,
    holdReason,
    ...build,
    ...details,
  });
  if (on) {
    const spot = demo.tracks[on[0]].spots[on[1] - 1];
    car = await crew.post(`/spots/${spot.id}/place`, { railcarId: car.id, at: demo.hoursAgo(arrived - 2) });
  }
  if (released) car = await crew.post(`/railcars/${car.id}/release`, { at: demo.hoursAgo(released) });
  if (departed) car = await crew.post(`/railcars/${car.id}/depart`, { at: demo.hoursAgo(departed) });
  return car;
}

/** Adds `cars`, by car number. */
export default async function cars(demo) {
  demo.cars = {};
  for (const car of [...Array.from({ length: EARLIER_VISITS }, earlierVisit), ...CARS]) {
    demo.cars[car.number] = await addCar(demo, car);
  }
}
