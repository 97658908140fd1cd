import { useNavigation } from '@react-navigation/native';
import { CheckRow } from '../../../components/CheckRow';
import { IconButton } from '../../../components/IconButton';
import { Fill, Row } from '../../../components/Stack';
import { useSetting } from '../../../contexts/useSettings';
import { useTheme } from '../../../contexts/useTheme';
import { describeEvidence, formatEvidenceQuantities } from '../../../lib/estimate/formatEvidence';

/** An unused takeoff that can become a line. selection is the result of useCandidateSelection. */
export function CandidateRow({ candidate, selection }) {
  const navigation = useNavigation();
  const units = useSetting('units');
  const { colors } = useTheme();
  const { description, evidence, isReviewed } = candidate;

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
      <IconButton icon="eye-outline" label={`Review ${description}`} onPress={showEvidence} />
    </Row>
  );
}
