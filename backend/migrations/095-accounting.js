// `booksId` names a company in the accounting package. Its ids mean other things in another one.
export async function up(schema) {
  await schema.table('locks', { name: 'text', holder: 'id', expiresAt: 'instant' }, ['name']);
  await schema.table(
    'accountingConnections',
    {
      companyId: 'id',
      booksId: 'text',
      booksName: 'text',
      sealedTokens: 'text?',
      renewedAt: 'instant',
      needsReconnect: 'boolean',
      incomeAccounts: 'list',
      incomeAccountId: 'text?',
      taxCode: 'text?',
    },
    ['companyId'],
  );
  const note = { companyId: 'id', booksId: 'text', kind: 'text', subject: 'text', value: 'text' };
  await schema.table('accountingNotes', note, ['companyId', 'booksId', 'kind', 'subject']);
  await schema.index('invoices', ['pushing'], { where: 'pushing = true' });
}
