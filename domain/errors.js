/** A refusal that the user can act on. `fields` maps input names to messages; `details` is for the app. */
export class RuleError extends Error {
  constructor(code, message, { fields, details } = {}) {
    super(message);
    Object.assign(this, { name: 'RuleError', code, fields, details });
  }
}

export const invalid = (message, field) => new RuleError('invalid', message, field && { fields: { [field]: message } });
export const notFound = (noun = 'record') => new RuleError('not_found', `That ${noun} was not found`);
export const forbidden = () => new RuleError('forbidden', 'Not allowed');
export const unauthenticated = (message = 'Sign in again') => new RuleError('unauthenticated', message);

/** Turns `[{path, message}]` into one refusal, keeping the first message of each field. */
export function invalidFields(issues) {
  const fields = {};
  for (const { path, message } of issues) if (path.length) fields[path.join('.')] ??= message;
  return new RuleError('invalid', issues[0].message, { fields });
}
