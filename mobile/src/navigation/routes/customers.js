export default [
  {
    name: 'Customers',
    path: 'customers',
    title: 'Customers',
    load: () => import('../../screens/CustomersScreen'),
    menu: { group: 'office', icon: 'people', order: 10 },
  },
  { name: 'Customer', path: 'customers/:id', title: 'Customer', load: () => import('../../screens/CustomerScreen') },
  {
    name: 'ContractForm',
    path: 'customers/:customerId/contract/:id?',
    title: 'Contract',
    load: () => import('../../screens/ContractFormScreen'),
  },
  {
    name: 'Commodities',
    path: 'commodities',
    title: 'Commodities',
    load: () => import('../../screens/CommoditiesScreen'),
    menu: { group: 'office', icon: 'pricetags', order: 30 },
  },
];
