export async function up(schema) {
  await schema.table('accounts', {
    id: 'id',
    email: 'text?',
    name: 'text',
    passwordHash: 'text?',
    createdAt: 'instant',
  });
  await schema.index('accounts', ['email'], { unique: true });
  await schema.table('sessions', { id: 'id', accountId: 'id', generation: 'integer', expiresAt: 'instant' });
  await schema.index('sessions', ['accountId']);
  await schema.table('attempts', { id: 'text', count: 'integer', expiresAt: 'instant' });

  await schema.table('counters', { companyId: 'id', seq: 'counter', epoch: 'id' }, ['companyId']);
  await schema.table(
    'writes',
    {
      companyId: 'id',
      seq: 'counter',
      actionId: 'id',
      name: 'text',
      userId: 'id?',
      recordedAt: 'instant',
      changed: 'object',
      fingerprint: 'text?',
      reply: 'text?',
    },
    ['companyId', 'seq'],
  );
  await schema.companyIndex('writes', ['actionId'], { unique: true });

  await schema.records('companies', {
    name: 'text',
    timezone: 'text',
    currency: 'text',
    address: 'text?',
    accountingConnected: 'boolean',
  });
  await schema.records('users', { authSubject: 'text?', name: 'text', email: 'text', role: 'text', active: 'boolean' });
  await schema.index('users', ['authSubject'], { unique: true });
  await schema.companyIndex('users', ['email'], { unique: true });

  await schema.table(
    'invitations',
    { companyId: 'id', userId: 'id -> users', tokenHash: 'text', expiresAt: 'instant' },
    ['companyId', 'userId'],
  );
  await schema.index('invitations', ['tokenHash'], { unique: true });
}
