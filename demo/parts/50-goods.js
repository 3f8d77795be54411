// key: name, kind, first and last code, capacity and its unit
const AREAS = {
  lumber: ['Lumber lot', 'open_lot', 'L-01', 'L-08', 60, 'bundle'],
  steel: ['Steel shed', 'warehouse', 'R-01', 'R-06', 12, 'piece'],
  pellets: ['Silos', 'open_lot', 'S-1', 'S-3', 120, 'ton'],
  containers: ['Depot', 'container_depot', 'D-01', 'D-04', 4, 'container'],
};

// Each receipt is a quantity, a location, a lot and hours ago.
const INBOUND = [
  { reference: 'BOL 48102', goods: 'lumber', quantity: 54, expected: 900, receipts: [[54, 'L-01', 'SPF-2210', 899]] },
  { reference: 'BOL 48177', goods: 'steel', quantity: 9, expected: 400, receipts: [[9, 'R-01', 'HT-7731', 399]] },
  {
    reference: 'BOL 48230',
    goods: 'lumber',
    quantity: 48,
    expected: 130,
    cars: ['TTZX 861204'],
    receipts: [[48, 'L-02', 'SPF-2264', 20]],
  },
  {
    reference: 'BOL 48251',
    goods: 'lumber',
    quantity: 20,
    expected: 58,
    cars: ['TTZX 864417'],
    receipts: [[12, 'L-03', 'SPF-2290', 5]],
  },
  {
    reference: 'BOL 48219',
    goods: 'pellets',
    quantity: 96.5,
    expected: 175,
    cars: ['ACFX 67219'],
    receipts: [[61.25, 'S-1', 'PE-114', 50]],
  },
  { reference: 'BOL 48266', goods: 'steel', quantity: 5, expected: 30, cars: ['CSXT 496115'] },
  { reference: 'BOL 48284', goods: 'lumber', quantity: 96, expected: 0, cars: ['TTZX 867750', 'CP 318264'] },
  { reference: 'BOL 48290', goods: 'lumber', quantity: 48, expected: -20, cars: ['TTZX 862539'] },
];

/** Adds `locations` by code and `shipments` by reference. */
export default async function goods(demo) {
  const { admin, clerk, crew } = demo.as;
  const yardId = demo.yard.id;
  Object.assign(demo, { locations: {}, shipments: {} });

  for (const [name, kind, code, lastCode, capacity, capacityUnit] of Object.values(AREAS)) {
    const area = await admin.post('/areas', { yardId, name, kind });
    const { locations } = await admin.post('/locations/range', {
      areaId: area.id,
      code,
      lastCode,
      capacity,
      capacityUnit,
    });
    for (const location of locations) demo.locations[location.code] = location;
  }
  await clerk.patch(`/customers/${demo.customers.lumber.id}`, {
    checklist: ['Check wrap and straps', 'Count against the bill of lading'],
  });

  async function addShipment(direction, { reference, goods: key, quantity, expected, cars }) {
    demo.shipments[reference] = await clerk.post('/shipments', {
      yardId,
      customerId: demo.customers[key].id,
      direction,
      mode: cars ? 'rail' : 'truck',
      reference,
      expectedAt: demo.hoursAgo(expected),
      lines: [{ commodityId: demo.commodities[key].id, quantity }],
      carNumbers: cars,
    });
    return demo.shipments[reference].lines[0].id;
  }

  for (const { receipts = [], ...shipment } of INBOUND) {
    const shipmentLineId = await addShipment('inbound', shipment);
    const railcarId = demo.cars[shipment.cars?.[0]]?.id;
    for (const [quantity, code, lot, hours] of receipts) {
      await crew.post('/receive', {
        shipmentLineId,
        railcarId,
        quantity,
        locationId: demo.locations[code].id,
        lot,
        at: demo.hoursAgo(hours),
      });
    }
  }
  const shipmentLineId = await addShipment('outbound', {
    reference: 'Order 9120',
    goods: 'lumber',
    quantity: 18,
    expected: 200,
  });
  await crew.post('/ship', { shipmentLineId, quantity: 18, at: demo.hoursAgo(199) });
  await addShipment('outbound', { reference: 'Order 9164', goods: 'lumber', quantity: 16, expected: 0 });
  await addShipment('outbound', { reference: 'Order 9171', goods: 'pellets', quantity: 22.5, expected: -4 });
}
