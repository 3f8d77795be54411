const isBlank = (value) => value == null || (typeof value === 'string' && value.trim() === '');

/** Copies form values, putting `blank(path)` in the place of each empty one. */
function replaceBlanks(value, blank, path = []) {
  if (isBlank(value)) return blank(path.join('.'));
  if (Array.isArray(value)) return value.map((item, index) => replaceBlanks(item, blank, [...path, index]));
  if (value.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, replaceBlanks(item, blank, [...path, key])]),
  );
}

function plainMessage(issue) {
  if (isBlank(issue.input)) return 'Required';
  if (issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected)) return 'Enter a whole number';
  return undefined;
}

const pathOf = (issue) => issue.path.join('.');

/** Blank fields become null, or are left out where the shape takes no null. Gives `{values}` or `{fields}`. */
export function parseForm(shape, typed) {
  const withNulls = replaceBlanks(typed, () => null);
  if (!shape) return { values: withNulls };

  const refused = new Set(shape.safeParse(withNulls).error?.issues.map(pathOf));
  const input = replaceBlanks(typed, (path) => (refused.has(path) ? undefined : null));
  const { data, error } = shape.safeParse(input, { error: plainMessage });
  if (!error) return { values: data };

  const fields = {};
  for (const issue of error.issues) fields[pathOf(issue)] ??= issue.message;
  return { fields };
}
