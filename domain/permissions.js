export const ROLES = {
  admin: { label: 'Admin' },
  clerk: { label: 'Office clerk' },
  crew: { label: 'Field crew' },
  viewer: { label: 'Viewer' },
};

const ADMIN = ['admin'];
const OFFICE = ['admin', 'clerk'];
const WORKERS = ['admin', 'clerk', 'crew'];

export const PERMISSIONS = {
  read: Object.keys(ROLES),
  'cars.work': WORKERS,
  'cars.correct': OFFICE,
  'flags.raise': WORKERS,
  'flags.removeAny': ADMIN,
  'goods.work': WORKERS,
  'goods.adjust': OFFICE,
  'photos.add': WORKERS,
  'tasks.work': WORKERS,
  'tasks.manage': OFFICE,
  'customers.manage': OFFICE,
  'shipments.manage': OFFICE,
  'railDesk.manage': OFFICE,
  'invoices.manage': OFFICE,
  'setup.manage': ADMIN,
  'users.manage': ADMIN,
  'connections.manage': ADMIN,
};

export const can = (role, permission) => PERMISSIONS[permission].includes(role);
