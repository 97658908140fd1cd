import { RowCard } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useSetting, useUpdateSettings } from '../../../contexts/useSettings';

export function ControlSettings() {
  const isReviewRequired = useSetting('aiRequireReview');
  const hasLiveControl = useSetting('aiLiveControl');
  const updateSettings = useUpdateSettings();
  return (
    <Stack gap="sm">
      <RowCard>
        <SwitchRow
          title="Require review"
          subtitle={
            isReviewRequired
              ? 'Edits wait until you accept them'
              : 'Edits apply at once, and can be undone'
          }
          isOn={isReviewRequired}
          onChange={(aiRequireReview) => updateSettings({ aiRequireReview })}
        />
        <SwitchRow
          title="Live control"
          subtitle={hasLiveControl ? 'The AI can edit and open sheets' : 'The AI can only read'}
          isOn={hasLiveControl}
          onChange={(aiLiveControl) => updateSettings({ aiLiveControl })}
        />
      </RowCard>
      <Text variant="caption" color="muted">
        Turning off live control does not revoke a separate client’s access to saved files.
      </Text>
    </Stack>
  );
}
