const permission = 'setup.manage';

export default [
  {
    name: 'TrackSetup',
    path: 'setup/tracks',
    title: 'Track setup',
    permission,
    load: () => import('../../screens/TrackSetupScreen'),
    menu: { group: 'setup', icon: 'construct', order: 10 },
  },
  {
    name: 'NewTrack',
    path: 'setup/tracks/new',
    title: 'Add track',
    permission,
    load: () => import('../../screens/NewTrackScreen'),
  },
  {
    name: 'TrackSpots',
    path: 'setup/tracks/:id',
    title: 'Track',
    permission,
    load: () => import('../../screens/TrackSpotsScreen'),
  },
  {
    name: 'Yards',
    path: 'setup/yards',
    title: 'Yards',
    permission,
    load: () => import('../../screens/YardsScreen'),
    menu: { group: 'setup', icon: 'map', order: 40 },
  },
  {
    name: 'YardForm',
    path: 'setup/yards/edit/:id?',
    title: 'Yard',
    permission,
    load: () => import('../../screens/YardFormScreen'),
  },
  {
    name: 'Users',
    path: 'setup/users',
    title: 'Users & roles',
    permission: 'users.manage',
    load: () => import('../../screens/UsersScreen'),
    menu: { group: 'setup', icon: 'people-circle', order: 50 },
  },
];
