import { ListRow } from '../../../components/ListRow';
import { formatDateTime } from '../../../lib/formatDate';
import { describeContents } from '../describeContents';

/** Other props go to ListRow. */
export function CheckpointRow({ checkpoint, ...props }) {
  return (
    <ListRow
      icon="time-outline"
      title={formatDateTime(checkpoint.createdAt)}
      subtitle={`${checkpoint.reason}\n${describeContents(checkpoint.counts)}`}
      hasChevron
      {...props}
    />
  );
}
