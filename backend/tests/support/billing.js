import { localInstant } from '../../../domain/calendar.js';

export const ZONE = 'America/Chicago';
export const at = (date, time = '10:00') => localInstant(date, time, ZONE);
export const amountsOf = ({ lines }) => lines.map((line) => line.amount);

/** A new customer of `company` whose coal, by the ton, can be received, shipped and billed in a line each. */
export async function newAccount(company, { name } = {}) {
  const { admin } = company;
  const customer = await company.addCustomer(name && { name });
  const commodity = await company.addCommodity({ kind: 'bulk', unit: 'ton' });
  const yardId = company.yard.id;
  const area = await admin.post('/areas', { yardId, name: `Pad ${customer.id.slice(0, 8)}`, kind: 'open_lot' });
  const addLocation = () => admin.post('/locations', { areaId: area.id, code: crypto.randomUUID().slice(0, 8) });
  const location = await addLocation();
  const rate = (handlingRate) => ({ commodityId: commodity.id, unit: 'ton', handlingRate });
  const lineOf = async (direction, quantity) => {
    const details = { yardId, customerId: customer.id, direction, mode: 'truck', expectedAt: at('2026-01-01') };
    const lines = [{ commodityId: commodity.id, quantity }];
    const reference = `BOL-${crypto.randomUUID().slice(0, 8)}`;
    return (await admin.post('/shipments', { ...details, reference, lines })).lines[0].id;
  };
  const period = ([periodStart, periodEnd], kinds) => ({ customerId: customer.id, periodStart, periodEnd, kinds });
  const draft = (...args) => admin.post('/invoices', period(...args));

  return {
    customer,
    rate,
    period,
    draft,
    contract: (terms) => company.addContract(customer, { rates: [rate('2')], ...terms }),
    async receive(quantity, when, lot) {
      const shipmentLineId = await lineOf('inbound', quantity);
      return (await admin.post('/receive', { shipmentLineId, locationId: location.id, quantity, lot, at: when })).item;
    },
    async split(item, quantity, when) {
      const target = await addLocation();
      return (await admin.post('/move', { itemId: item.id, toLocationId: target.id, quantity, at: when })).item;
    },
    async ship(item, quantity, when) {
      await admin.post('/ship', {
        shipmentLineId: await lineOf('outbound', quantity),
        itemId: item.id,
        quantity,
        at: when,
      });
    },
    car: (arrivedAt) => company.addCar({ customerId: customer.id, arrivedAt }),
    release: (car, when) => admin.post(`/railcars/${car.id}/release`, { at: when }),
    preview: (...args) => admin.post('/invoices/preview', period(...args)),
    issue: async (...args) => admin.post(`/invoices/${(await draft(...args)).id}/finalize`),
  };
}
