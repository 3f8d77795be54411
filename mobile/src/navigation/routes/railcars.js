export default [
  { name: 'Railcar', path: 'railcars/:id', title: 'Railcar', load: () => import('../../screens/RailcarScreen') },
  {
    name: 'RailcarForm',
    path: 'railcar-form',
    title: 'Railcar',
    permission: 'cars.work',
    load: () => import('../../screens/RailcarFormScreen'),
  },
  {
    name: 'YardHistory',
    path: 'history',
    title: 'History',
    load: () => import('../../screens/YardHistoryScreen'),
    menu: { group: 'yard', icon: 'time', order: 90 },
  },
];
