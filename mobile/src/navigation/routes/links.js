import { VISIT_PATHS } from '@domain/connections';

export default [
  {
    name: 'Accounting',
    path: VISIT_PATHS.accounting,
    title: 'Accounting',
    permission: 'connections.manage',
    load: () => import('../../screens/AccountingScreen'),
  },
  {
    name: 'CompanyLogin',
    path: VISIT_PATHS.signIn,
    title: 'Company login',
    access: 'signedOut',
    load: () => import('../../screens/CompanyLoginScreen'),
  },
  {
    name: 'CompanyLoginSetup',
    path: 'company-login-setup',
    title: 'Company login',
    permission: 'connections.manage',
    load: () => import('../../screens/CompanyLoginSetupScreen'),
  },
  {
    name: 'WaysIn',
    path: VISIT_PATHS.link,
    title: 'How you sign in',
    load: () => import('../../screens/WaysInScreen'),
  },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    title: 'Forgot password',
    access: 'signedOut',
    load: () => import('../../screens/ForgotPasswordScreen'),
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    title: 'New password',
    access: 'any',
    load: () => import('../../screens/ResetPasswordScreen'),
  },
];
