import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { getLineNumber } from '../../../lib/estimate/lineLabels';
import { getSolidDimension } from '../../../lib/model3d/solid';
import { listLineItems } from '../../../store/estimate/selectors';
import { addLineFromElement, listElementSources } from '../../../store/model3d/lineCommands';
import { listLinesUsingSolid } from '../../../store/model3d/selectors';

function LineRow({ text, children }) {
  return (
    <Row gap="gutter">
      <Fill>
        <Text color="secondary" numberOfLines={2}>
          {text}
        </Text>
      </Fill>
      {children}
    </Row>
  );
}

/** Links to the estimate lines that solid feeds, or offers to put it in the estimate. */
export function ElementLines({ solid }) {
  const navigation = useNavigation();
  const project = useProject((openProject) => openProject);
  const units = useSetting('units');
  const { tryCommand } = useCommands();
  const lines = listLinesUsingSolid(project, solid);
  const navigateTo = (...route) => commitPendingFields() && navigation.navigate(...route);

  function addLine() {
    if (!commitPendingFields()) return;
    const { isApplied, result } = tryCommand(addLineFromElement, { elementId: solid.id, units });
    if (isApplied) navigateTo('LineEditor', { lineItemId: result });
  }

  const chooseLine = () =>
    navigateTo('ChooseLine', {
      takeoffName: solid.name,
      dimension: getSolidDimension(solid),
      quantitySources: listElementSources(project, solid.id),
    });

  if (lines.length === 0)
    return (
      <LineRow text="Not in the estimate">
        {listLineItems(project).length > 0 && (
          <Button variant="link" label="Link" aria-label="Link to a line" onPress={chooseLine} />
        )}
        <Button variant="link" label="New line" onPress={addLine} />
      </LineRow>
    );
  return lines.map((line) => (
    <LineRow key={line.id} text={`Used in line ${getLineNumber(line)}, ${line.description}`}>
      <Button
        variant="link"
        label="Open"
        aria-label={`Open line ${getLineNumber(line)}`}
        onPress={() => navigateTo('LineEditor', { lineItemId: line.id })}
      />
    </LineRow>
  ));
}
