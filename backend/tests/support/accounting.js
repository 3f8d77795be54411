/** Does what an Admin does in Settings, and gives the reply. */
export async function connectQuickBooks(admin, standIn) {
  const { authorizationUrl } = await admin.post('/accounting/connection/start', { device: 'web' });
  const { code, state, realmId } = await standIn.allow(authorizationUrl);
  return admin.post('/accounting/connection', { code, state, booksId: realmId });
}

/** A final invoice of 100.00: a car that stood two days past its free time. */
export async function finalInvoice(company, customerFields) {
  const { admin } = company;
  const customer = await company.addCustomer(customerFields);
  await company.addContract(customer);
  const car = await company.addCar({ customerId: customer.id, arrivedAt: '2025-10-01T15:00:00Z' });
  await admin.post(`/railcars/${car.id}/release`, { at: '2025-10-06T15:00:00Z' });
  const period = { periodStart: '2025-10-01', periodEnd: '2025-10-31' };
  const draft = await admin.post('/invoices', { customerId: customer.id, ...period });
  return admin.post(`/invoices/${draft.id}/finalize`, {});
}
