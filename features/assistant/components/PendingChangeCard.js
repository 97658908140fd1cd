import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { Fill, Row, Stack } from '../../../components/Stack';
import { SPACING } from '../../../constants/theme';
import { useAppState } from '../../../contexts/useAppStore';
import { computeBoundingBox } from '../../../lib/geometry/points';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { frameBox } from '../../../lib/takeoff/framing';
import { inspectChange } from '../../../store/assistant/selectors';
import { createSettingsStore } from '../../../store/settings/createSettingsStore';
import { ChangeRows } from './ChangeRows';

const BODY = { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md };
const ACTIONS = { paddingHorizontal: SPACING.gutter, flexWrap: 'wrap', rowGap: 0 };

/** Shows what accepting change would do to project as it is now. */
export function PendingChangeCard({ change, project, isSelected, onSelect, onAccept, onReject }) {
  const navigation = useNavigation();
  const settings = useAppState(createSettingsStore, ({ value }) => value);
  const { summary, preview, hasConflict, error } = inspectChange(change, project, settings);

  function showPreview() {
    const focusBox = frameBox(
      computeBoundingBox(preview.shapes.flatMap(({ points }) => points)),
      false,
    );
    navigation.navigate('SheetViewer', {
      sheetId: preview.sheetId,
      previewShapes: preview.shapes,
      focusBox,
    });
  }

  return (
    <RowCard>
      <View>
        <CheckRow
          title={summary.title}
          subtitle={summary.location}
          isChecked={isSelected}
          onChange={onSelect}
        />
        <Stack gap="sm" style={BODY}>
          {error && (
            <Banner isInset tone="danger" message={`Can’t be applied. ${getErrorMessage(error)}`} />
          )}
          {hasConflict && (
            <Banner
              isInset
              tone="warning"
              message="Changed since the AI proposed this. The figures show what accepting would do now."
            />
          )}
          <ChangeRows rows={summary.rows} />
        </Stack>
      </View>
      <Row gap="lg" style={ACTIONS}>
        {preview && (
          <Button variant="link" icon="eye-outline" label="Preview" onPress={showPreview} />
        )}
        <Fill />
        <Button variant="link" label="Reject" onPress={onReject} />
        {!error && (
          <Button
            variant="link"
            label={hasConflict ? 'Accept anyway' : 'Accept'}
            onPress={() => onAccept({ isConflictConfirmed: hasConflict })}
          />
        )}
      </Row>
    </RowCard>
  );
}
