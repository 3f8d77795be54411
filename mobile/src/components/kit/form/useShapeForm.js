import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { humanize } from '../../../utils/format';
import { parseForm } from './parseForm';

const inWords = (path) =>
  humanize(
    path
      .split('.')
      .at(-1)
      .replace(/Id$/, '')
      .replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
  );

/**
 * react-hook-form, checked against a zod shape on save. Errors, the shape's or the server's,
 * go beside their fields; those with no field on screen go to the form's banner.
 */
export function useShapeForm({ shape, defaultValues, values, toInput = (typed) => typed, onSubmit }) {
  const form = useForm({ defaultValues, values, resetOptions: { keepDirtyValues: Boolean(values) } });
  const [shownFields] = useState(() => new Set());
  const [error, setError] = useState(null);
  const [submitting, setSubmitting] = useState(false);
  const saving = useRef(false);

  function showErrors({ fields, message }) {
    const elsewhere = [];
    let focused = false;
    for (const [path, text] of Object.entries(fields ?? {})) {
      const name = [...shownFields].find((shown) => path === shown || path.startsWith(`${shown}.`));
      if (name) form.setError(name, { message: text }, { shouldFocus: !focused });
      else elsewhere.push(path && text !== message ? `${inWords(path)}: ${text}` : text);
      focused ||= Boolean(name);
    }
    setError(elsewhere.join('\n') || (focused ? null : message));
  }

  async function submit() {
    if (saving.current) return;
    form.clearErrors();
    setError(null);
    saving.current = true;
    setSubmitting(true);
    try {
      const typed = form.getValues();
      const parsed = parseForm(shape, toInput(typed));
      if (parsed.fields) return showErrors(parsed);
      await onSubmit(parsed.values, typed);
      form.reset(form.getValues(), { keepValues: true, keepDirtyValues: false });
    } catch (refusal) {
      showErrors(refusal);
    } finally {
      saving.current = false;
      setSubmitting(false);
    }
  }

  return { ...form, shownFields, error, submit, submitting, isSaving: () => saving.current };
}
