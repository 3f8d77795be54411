export default [
  {
    name: 'Shipments',
    path: 'shipments',
    title: 'Shipments',
    load: () => import('../../screens/ShipmentsScreen'),
    menu: { group: 'goods', icon: 'swap-horizontal', order: 10, tab: ['admin', 'clerk', 'viewer'] },
  },
  {
    name: 'ShipmentForm',
    path: 'shipment-form',
    title: 'New shipment',
    permission: 'shipments.manage',
    load: () => import('../../screens/ShipmentFormScreen'),
  },
  { name: 'Shipment', path: 'shipments/:id', title: 'Shipment', load: () => import('../../screens/ShipmentScreen') },
  {
    name: 'Inventory',
    path: 'inventory',
    title: 'Inventory',
    load: () => import('../../screens/InventoryScreen'),
    menu: { group: 'goods', icon: 'cube', order: 20, tab: ['crew'] },
  },
  { name: 'Item', path: 'inventory/:id', title: 'Item', load: () => import('../../screens/ItemScreen') },
  {
    name: 'Locations',
    path: 'locations',
    title: 'Locations',
    permission: 'setup.manage',
    load: () => import('../../screens/LocationsScreen'),
    menu: { group: 'setup', icon: 'location', order: 30 },
  },
];
