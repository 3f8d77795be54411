// key: name, kind, unit, and whose goods they are at what handling rate
const COMMODITIES = {
  lumber: ['2x4 SPF lumber', 'lumber', 'bundle', 'lumber', '8.50'],
  plywood: ['Plywood sheathing', 'lumber', 'bundle', 'lumber', '9.25'],
  steel: ['Steel coil', 'steel', 'piece', 'steel', '42.00'],
  rebar: ['Rebar', 'steel', 'ton', 'steel', '11.75'],
  pellets: ['Plastic pellets', 'bulk', 'ton', 'pellets', '14.50'],
  ethanol: ['Ethanol', 'bulk', 'ton', 'pellets', '18.00'],
  containers: ['40 ft container', 'iso_container', 'container', 'containers', '65.00'],
};

// key: name, storage rate and basis, free days, demurrage rate
const CUSTOMERS = {
  lumber: ['Timberline Building Supply', '310', 'prorated', 3, '50'],
  steel: ['Great Lakes Steel Service', '180', 'monthly', 2, '75'],
  pellets: ['Riverbend Polymers', '240', 'prorated', 5, '60'],
  containers: ['Heartland Intermodal', '450', 'prorated', 2, '90'],
};

/** Adds `commodities`, `customers` and `contracts`, each by the keys above. Contracts began over a year ago. */
export default async function customers(demo) {
  const { clerk } = demo.as;
  Object.assign(demo, { commodities: {}, customers: {}, contracts: {} });

  for (const [key, [name, kind, unit]] of Object.entries(COMMODITIES)) {
    demo.commodities[key] = await clerk.post('/commodities', { name, kind, unit });
  }
  for (const [key, [name, storageRate, storageBasis, freeDays, demurrageRate]] of Object.entries(CUSTOMERS)) {
    const host = `${name.split(' ')[0].toLowerCase()}.example`;
    demo.customers[key] = await clerk.post('/customers', {
      name,
      billingEmail: `payables@${host}`,
      contacts: [{ name: 'Dispatch Desk', role: 'Pickups and releases', email: `dispatch@${host}`, phone: '555-0142' }],
    });
    demo.contracts[key] = await clerk.post('/contracts', {
      customerId: demo.customers[key].id,
      startDate: `${demo.dateIn(-366).slice(0, 4)}-01-01`,
      storageRate,
      storageBasis,
      freeDays,
      demurrageRate,
      rates: Object.entries(COMMODITIES)
        .filter(([, [, , , owner]]) => owner === key)
        .map(([goods, [, , unit, , handlingRate]]) => ({
          commodityId: demo.commodities[goods].id,
          unit,
          handlingRate,
        })),
    });
  }
}
