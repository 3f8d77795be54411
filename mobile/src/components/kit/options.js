import { humanize } from '../../utils/format';

/** Choices may be given as codes, as `{value, label}` entries, or as a table of code to label or to `{label}`. */
export function toOptions(options) {
  if (Array.isArray(options)) {
    return options.map((option) => (typeof option === 'string' ? { value: option, label: humanize(option) } : option));
  }
  return Object.entries(options).map(([value, entry]) => ({ value, label: entry.label ?? entry }));
}
