export async function up(schema) {
  await schema.table('oneTimeTokens', { tokenHash: 'text', accountId: 'id', expiresAt: 'instant' }, ['tokenHash']);
  await schema.index('oneTimeTokens', ['accountId']);

  await schema.table(
    'loginProviders',
    { companyId: 'id', loginName: 'text', issuer: 'text', clientId: 'text', sealedSecret: 'text?' },
    ['companyId'],
  );
  await schema.index('loginProviders', ['loginName'], { unique: true });
  await schema.table('loginIdentities', { companyId: 'id', issuer: 'text', subject: 'text', accountId: 'id' }, [
    'companyId',
    'issuer',
    'subject',
  ]);
  await schema.index('loginIdentities', ['accountId']);
}
