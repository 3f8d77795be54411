export default [
  {
    name: 'Tracks',
    path: 'tracks',
    title: 'Tracks',
    load: () => import('../../screens/TracksScreen'),
    menu: { group: 'yard', icon: 'git-commit', order: 10, tab: ['admin', 'clerk', 'crew', 'viewer'] },
  },
];
