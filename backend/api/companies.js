import { z } from 'zod';
import { newCompanyShape } from '../../domain/accounts.js';
import { updateCompany } from '../../domain/actions/company.js';
import { derivedId } from '../../domain/actions/define.js';
import { foundCompany } from '../crud/companies.js';
import { recordShape } from '../schemas/common.js';

export default function companyRoutes(api) {
  api.write(
    'POST',
    '/companies',
    {
      permission: 'signedIn',
      summary: 'Make a company with its first yard, and become its Admin',
      status: 201,
      body: newCompanyShape,
      reply: z.object({ company: recordShape('companies'), yard: recordShape('yards'), user: recordShape('users') }),
      // One id for each founder, so that a repeated request waits for the first and finds its key.
      companyOf: (caller) => derivedId(caller.accountId, 'company'),
    },
    (tx, input, prepared, caller) => foundCompany(tx, caller.accountId, input),
  );
  api.records('companies', { orderBy: ['id'] });
  api.action(updateCompany);
}
