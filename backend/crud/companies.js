import { invalid } from '../../domain/errors.js';
import { userOf } from './accounts.js';

/** Makes the company of this write, with its first yard and the account as its Admin. */
export async function foundCompany(tx, accountId, details) {
  const founder = await userOf(tx.db, accountId);
  if (founder.companyId) throw invalid('You already belong to a company');
  return tx.run((records, act) => ({
    company: records.add('companies', { ...details, id: tx.companyId }),
    user: records.add('users', { ...founder, role: 'admin' }),
    yard: records.add('yards', { id: act.newId('yard'), name: 'Main yard' }),
  }));
}
