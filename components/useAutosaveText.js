import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { getErrorMessage } from '../lib/getErrorMessage';

const mountedCommits = new Set();

/**
 * Commits the text being typed in every autosaving field. Call it before an action that reads
 * those values, because pressing a button does not blur a field. Returns false if one is invalid.
 */
export function commitPendingFields() {
  return [...mountedCommits].map((commit) => commit()).every(Boolean);
}

/**
 * Returns TextField props that show savedText and call saveText(text) when editing ends: on blur,
 * submit, unmount, or the app leaving the foreground. Untouched text is never saved, so a rounded
 * display cannot change the stored value. An error that saveText throws is shown on the field.
 */
export function useAutosaveText(savedText, saveText) {
  const [editedText, setEditedText] = useState(null);
  const [error, setError] = useState(null);
  const pendingSave = useRef(null);

  const commit = useCallback(() => {
    try {
      pendingSave.current?.();
      pendingSave.current = null;
      setEditedText(null);
      return true;
    } catch (saveError) {
      setError(getErrorMessage(saveError));
      return false;
    }
  }, []);

  useEffect(() => {
    mountedCommits.add(commit);
    const subscription = AppState.addEventListener('change', commit);
    return () => {
      mountedCommits.delete(commit);
      subscription.remove();
      commit();
    };
  }, [commit]);

  return {
    value: editedText ?? savedText,
    error,
    onBlur: commit,
    onSubmitEditing: commit,
    onChangeText(text) {
      pendingSave.current = () => saveText(text);
      setEditedText(text);
      setError(null);
    },
  };
}
