import { useState } from 'react';
import { Button } from '../../../components/Button';
import { CardList, CardListRow } from '../../../components/CardList';
import { CheckRow } from '../../../components/CheckRow';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { formatLineQuantity, getLineTitle } from '../../../lib/estimate/lineLabels';
import { getCostedQuantity } from '../../../lib/pricing/priceLine';
import { formatCount } from '../../../lib/units/formatNumber';
import { moveLinesToScope } from '../../../store/quotes/moveLinesToScope';
import { listScopeLines } from '../../../store/quotes/selectors';
import { findScopeByCode } from '../../../store/scopes/selectors';

/** Params: { scopeCode }. Moves lines that have no scope into it, so that vendors can price them. */
export function AddScopeLinesScreen({ navigation, route }) {
  const { scopeCode } = route.params;
  const project = useProject((openProject) => openProject);
  const { tryCommand } = useCommands();
  const [selectedIds, setSelectedIds] = useState([]);
  const lines = listScopeLines(project, null);
  const isEverySelected = selectedIds.length === lines.length;

  function addLines() {
    if (tryCommand(moveLinesToScope, { lineItemIds: selectedIds, scopeCode }).isApplied)
      navigation.goBack();
  }

  const renderLine = ({ item: line, index }) => (
    <CardListRow isFirst={index === 0} isLast={index === lines.length - 1}>
      <CheckRow
        title={getLineTitle(line)}
        subtitle={formatLineQuantity(getCostedQuantity(line), line.unit)}
        isChecked={selectedIds.includes(line.id)}
        onChange={(isChecked) =>
          setSelectedIds((ids) =>
            isChecked ? [...ids, line.id] : ids.filter((id) => id !== line.id),
          )
        }
      />
    </CardListRow>
  );

  return (
    <Screen
      title="Add lines to the scope"
      subtitle={findScopeByCode(project, scopeCode)?.name}
      footer={
        <Button
          label={
            selectedIds.length > 0 ? `Add ${formatCount(selectedIds.length, 'line')}` : 'Add lines'
          }
          isDisabled={selectedIds.length === 0}
          onPress={addLines}
        />
      }
    >
      <CardList
        data={lines}
        keyExtractor={({ id }) => id}
        renderItem={renderLine}
        ListHeaderComponent={
          <Section
            title="Lines with no scope"
            actionLabel={isEverySelected ? 'Clear' : 'Select all'}
            onAction={() => setSelectedIds(isEverySelected ? [] : lines.map(({ id }) => id))}
          />
        }
      />
    </Screen>
  );
}
