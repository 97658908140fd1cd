import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { IconButton } from '../../../components/IconButton';
import { Fill, Row } from '../../../components/Stack';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { useTheme } from '../../../contexts/useTheme';
import { describeEvidence, formatEvidenceQuantities } from '../../../lib/estimate/formatEvidence';
import { listLineItems } from '../../../store/estimate/selectors';

const hasLinkableLine = (project) =>
  listLineItems(project).some((line) => line.quantityMode !== 'lumpSum');

/** An unused takeoff that can become a line or feed one. selection is the result of useCandidateSelection. */
export function CandidateRow({ candidate, selection }) {
  const navigation = useNavigation();
  const units = useSetting('units');
  const { colors } = useTheme();
  const canLink = useProject(hasLinkableLine);
  const { description, dimension, evidence, quantitySources, isReviewed } = candidate;

  function showEvidence() {
    if (evidence.length === 1)
      navigation.navigate(evidence[0].route.name, evidence[0].route.params);
    else
      navigation.navigate('TakeoffList', {
        measurementIds: evidence.flatMap((item) => item.measurementIds ?? []),
      });
  }

  return (
    <Row gap="xs" style={{ backgroundColor: colors.surface }}>
      <Fill>
        <CheckRow
          title={description}
          subtitle={`${formatEvidenceQuantities(evidence, units)}${isReviewed ? '' : ' · Not reviewed'}\n${describeEvidence(evidence)}`}
          isChecked={selection.isSelected(candidate)}
          onChange={(isChecked) => selection.setSelected([candidate], isChecked)}
        />
      </Fill>
      {canLink && (
        <Button
          variant="link"
          label="Link"
          aria-label={`Link ${description} to a line`}
          onPress={() =>
            navigation.navigate('ChooseLine', {
              takeoffName: description,
              dimension,
              quantitySources,
            })
          }
        />
      )}
      <IconButton icon="eye-outline" label={`Review ${description}`} onPress={showEvidence} />
    </Row>
  );
}
