import { useCallback, useState } from 'react';
import { getErrorMessage } from '../lib/getErrorMessage';
import { parseFields } from '../lib/parseFields';

/**
 * State for a form that is submitted with a button.
 * - getFieldProps(name) returns a TextField's value, error and onChangeText.
 * - submit(parsers, action) shows each parser's error on its field, or else awaits action(values)
 *   and keeps what it throws in formError. The typed text stays either way.
 */
export function useTextForm(initialTexts) {
  const [texts, setTexts] = useState(initialTexts);
  const [fieldErrors, setFieldErrors] = useState({});
  const [formError, setFormError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const setText = useCallback((name, text) => {
    setTexts((previous) => ({ ...previous, [name]: text }));
    setFieldErrors((previous) => ({ ...previous, [name]: undefined }));
    setFormError(null);
  }, []);

  function showErrors(errors) {
    setFieldErrors(errors);
    setFormError(null);
  }

  async function submit(parsers, action) {
    if (isSubmitting) return;
    const { values, errors } = parseFields(texts, parsers);
    showErrors(errors);
    if (Object.keys(errors).length > 0) return;
    setIsSubmitting(true);
    try {
      await action(values);
    } catch (error) {
      setFormError(getErrorMessage(error));
    }
    setIsSubmitting(false);
  }

  return {
    texts,
    setText,
    showErrors,
    submit,
    formError,
    isSubmitting,
    hasChanges: Object.keys(texts).some((name) => texts[name] !== (initialTexts[name] ?? '')),
    getFieldProps: (name) => ({
      value: texts[name] ?? '',
      error: fieldErrors[name] && getErrorMessage(fieldErrors[name]),
      onChangeText: (text) => setText(name, text),
    }),
  };
}
