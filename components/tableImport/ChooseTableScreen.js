import { getErrorMessage } from '../../lib/getErrorMessage';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** Asks for a file, or says why the last one was refused. */
export function ChooseTableScreen({ title, heading, message, tableImport: { error, pickFile } }) {
  const text = error
    ? {
        icon: 'alert-circle-outline',
        title: 'This file was not read',
        message: getErrorMessage(error),
      }
    : { icon: 'grid-outline', title: heading, message };
  return (
    <Screen title={title}>
      <EmptyState {...text} actionLabel="Choose a file" onAction={pickFile} />
    </Screen>
  );
}
