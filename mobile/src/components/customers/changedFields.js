/** The part of `input` that differs from what the form opened with, so that a save keeps other people's edits. */
export function changedFields(form, input) {
  const opened = form.formState.defaultValues;
  const differs = ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name]);
  return Object.fromEntries(Object.entries(input).filter(differs));
}
