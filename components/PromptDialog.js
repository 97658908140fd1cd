import { useState } from 'react';
import { getErrorMessage } from '../lib/getErrorMessage';
import { Dialog, DialogButtons } from './Dialog';
import { TextField } from './TextField';

function PromptForm({ initialValue = '', confirmLabel, onSubmit, onClose, ...fieldProps }) {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitText() {
    if (isSubmitting) return;
    setIsSubmitting(true);
    try {
      await onSubmit(text);
      onClose();
    } catch (submitError) {
      setError(getErrorMessage(submitError));
      setIsSubmitting(false);
    }
  }

  return (
    <>
      <TextField
        autoFocus
        value={text}
        error={error}
        onSubmitEditing={submitText}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        {...fieldProps}
      />
      <DialogButtons
        confirmLabel={confirmLabel}
        isLoading={isSubmitting}
        onConfirm={submitText}
        onClose={onClose}
      />
    </>
  );
}

/** Asks for one text value. It closes when onSubmit(text) resolves, and shows what it throws. */
export function PromptDialog({ title, message, ...formProps }) {
  return (
    <Dialog title={title} message={message} onClose={formProps.onClose}>
      <PromptForm {...formProps} />
    </Dialog>
  );
}
