import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { ListRow } from '../../../../components/ListRow';
import { listAddActions } from './listAddActions';

export function StartEstimate() {
  return (
    <EmptyState
      icon="calculator-outline"
      title="No lines yet"
      message="Choose where the quantities come from. You can add from the others later."
    >
      <RowCard>
        {listAddActions(useNavigation()).map(({ label, description, icon, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            icon={icon}
            hasChevron
            onPress={onPress}
          />
        ))}
      </RowCard>
    </EmptyState>
  );
}
