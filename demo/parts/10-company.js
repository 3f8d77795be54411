const MEMBERS = [
  { key: 'clerk', role: 'clerk', name: 'Office Clerk' },
  { key: 'crew', role: 'crew', name: 'Day Crew' },
  { key: 'nightCrew', role: 'crew', name: 'Night Crew' },
  { key: 'viewer', role: 'viewer', name: 'Customer Desk' },
];

/** Adds `company`, `yard`, and `as`: a client for admin, clerk, crew, nightCrew and viewer, each with its `user`. */
export default async function company(demo) {
  const { password, connect, emailOf } = demo;
  const signedUp = await connect().post('/auth/sign-up', { name: 'Yard Manager', email: emailOf('admin'), password });
  const admin = connect(signedUp.accessToken);
  const made = await admin.post('/companies', { name: 'Prairie Reload', timezone: demo.timezone, currency: 'USD' });

  const person = (client, user) => ({ ...client, user, email: user.email, password });
  demo.as = { admin: person(admin, made.user) };
  demo.company = await admin.patch(`/companies/${made.company.id}`, { address: '400 Depot Road\nSpringfield' });
  demo.yard = await admin.patch(`/yards/${made.yard.id}`, {
    name: 'North Yard',
    serviceDays: [1, 3, 5],
    cutoffTime: '15:00',
    railroadName: 'Prairie Short Line',
    railroadEmail: 'switching@railroad.example',
  });

  for (const { key, role, name } of MEMBERS) {
    const { inviteToken } = await admin.post('/users/invite', { email: emailOf(key.toLowerCase()), role });
    const joined = await connect().post('/auth/accept-invite', { token: inviteToken, name, password });
    demo.as[key] = person(connect(joined.accessToken), joined.user);
  }
}
