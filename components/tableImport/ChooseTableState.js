import { getErrorMessage } from '../../lib/getErrorMessage';
import { EmptyState } from '../EmptyState';

/** Asks for a file, or says why the last one was refused. */
export function ChooseTableState({ title, message, error, onPickFile }) {
  if (error) {
    return <EmptyState icon="alert-circle-outline" title="This file was not read" message={getErrorMessage(error)} actionLabel="Choose a file" onAction={onPickFile} />;
  }
  return <EmptyState icon="grid-outline" title={title} message={message} actionLabel="Choose a file" onAction={onPickFile} />;
}
