import { ListRow } from '../../../components/ListRow';
import { useSetting } from '../../../contexts/useSettings';
import { formatDateTime } from '../../../lib/formatDate';
import { formatMoney } from '../../../lib/units/formatMoney';
import { describeContents } from '../describeContents';

/** Other props go to ListRow. */
export function CheckpointRow({ checkpoint, ...props }) {
  const currency = useSetting('currency');
  const { reason, counts, bidTotal } = checkpoint;
  const bidText = bidTotal === null ? '' : ` · Bid ${formatMoney(bidTotal, currency)}`;
  return (
    <ListRow
      icon="time-outline"
      title={formatDateTime(checkpoint.createdAt)}
      subtitle={`${reason}${bidText}\n${describeContents(counts)}`}
      hasChevron
      {...props}
    />
  );
}
