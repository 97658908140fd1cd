import { View } from 'react-native';
import { AutosaveTextField } from '../../../../components/AutosaveFields';
import { BottomSheet } from '../../../../components/BottomSheet';
import { RowCard } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { Fill, Row } from '../../../../components/Stack';
import { SwitchRow } from '../../../../components/SwitchRow';
import { Text } from '../../../../components/Text';
import { useCommands } from '../../../../components/useCommands';
import { SPACING, TOUCH_TARGET } from '../../../../constants/theme';
import { useProject } from '../../../../contexts/useProject';
import { useStyles } from '../../../../contexts/useTheme';
import { getScopeTitle } from '../../../../lib/estimate/lineLabels';
import { renameScope, setScopeAlternate } from '../../../../store/estimate/scopeCommands';
import { useMoney } from '../../hooks/useMoney';

export function ScopeSheet({ scopeId, onClose }) {
  const scope = useProject((project) => project.scopes[scopeId]);
  const { runCommand, tryCommand } = useCommands();
  return (
    <BottomSheet title="Scope" onClose={onClose}>
      <AutosaveTextField
        label="Name"
        value={scope.name}
        onSave={(name) => runCommand(renameScope, { scopeId, name })}
      />
      <RowCard>
        <SwitchRow
          title="Alternate"
          subtitle="Totalled apart from the base bid"
          isOn={scope.isAlternate}
          onChange={(isAlternate) => tryCommand(setScopeAlternate, { scopeId, isAlternate })}
        />
      </RowCard>
    </BottomSheet>
  );
}

/** The band above a scope's lines. scope is null for the lines that have none. */
export function ScopeBand({ scope, directCost, onEdit }) {
  const styles = useStyles(createStyles);
  const { formatAmount } = useMoney();
  return (
    <View style={styles.band}>
      <Row style={styles.labels}>
        <Fill>
          <Text variant="captionMedium" color="secondary" role="heading" numberOfLines={2}>
            {getScopeTitle(scope)}
          </Text>
        </Fill>
        <Text variant="captionMedium" color="secondary" isNumeric>
          {formatAmount(directCost)}
        </Text>
      </Row>
      <View style={styles.action}>
        {scope && (
          <IconButton
            icon="ellipsis-horizontal"
            color="muted"
            label={`Edit scope ${scope.name}`}
            onPress={() => onEdit(scope.id)}
          />
        )}
      </View>
    </View>
  );
}

const createStyles = (colors) => ({
  band: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.section },
  labels: { flex: 1, paddingLeft: SPACING.gutter, paddingVertical: SPACING.sm },
  action: { width: TOUCH_TARGET },
});
