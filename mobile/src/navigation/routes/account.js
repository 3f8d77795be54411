import { ROLES } from '@domain/permissions.js';

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    title: 'Sign in',
    access: 'signedOut',
    load: () => import('../../screens/SignInScreen'),
  },
  {
    name: 'SignUp',
    path: 'sign-up',
    title: 'Create an account',
    access: 'signedOut',
    load: () => import('../../screens/SignUpScreen'),
  },
  {
    name: 'CreateCompany',
    path: 'create-company',
    title: 'Create company',
    access: 'noCompany',
    load: () => import('../../screens/CreateCompanyScreen'),
  },
  {
    name: 'AcceptInvite',
    path: 'invite',
    title: 'Invitation',
    access: 'any',
    load: () => import('../../screens/AcceptInviteScreen'),
  },
  {
    name: 'Home',
    path: 'home',
    title: 'Home',
    load: () => import('../../screens/HomeScreen'),
    menu: { group: 'yard', icon: 'home', order: 0, tab: Object.keys(ROLES) },
  },
  { name: 'More', path: 'more', title: 'More', load: () => import('../../screens/MoreScreen') },
  { name: 'SyncStatus', path: 'sync', title: 'Sync status', load: () => import('../../screens/SyncStatusScreen') },
  {
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    load: () => import('../../screens/SettingsScreen'),
    menu: { group: 'setup', icon: 'settings', order: 90 },
  },
];
