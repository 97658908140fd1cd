import { useCallback } from 'react';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { LoadingState, ProgressBar } from '../../../components/Progress';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useTask } from '../../../components/useTask';
import { useToast } from '../../../components/useToast';
import { ValueRow } from '../../../components/ValueRow';
import { useServices } from '../../../contexts/ServicesContext';
import { useProjectState } from '../../../contexts/useProject';
import { formatSize } from '../../../lib/portable/formatSize';
import { formatCount } from '../../../lib/units/formatNumber';
import { measureStorage } from '../../../store/persistence/measureStorage';
import { listDeletedSummaries } from '../../../store/trash/selectors';
import { ReadErrorState } from '../components/ReadErrorState';
import { useAsyncValue } from '../hooks/useAsyncValue';

const LABELS_BY_CATEGORY = {
  sources: 'Plan files',
  records: 'Takeoffs and estimates',
  checkpoints: 'Checkpoints',
  tiles: 'Drawing cache',
};

function UsageCard({ sizes }) {
  const totalSize = Object.values(sizes).reduce((total, size) => total + size, 0);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="caption" color="muted">
          Used by Tallyrod on this phone
        </Text>
        <Text variant="figure" isNumeric>
          {formatSize(totalSize)}
        </Text>
      </Stack>
      {Object.entries(LABELS_BY_CATEGORY).map(([category, label]) => (
        <Stack key={category} gap="xs">
          <ValueRow label={label} value={formatSize(sizes[category])} />
          <ProgressBar label={label} fraction={sizes[category] / Math.max(totalSize, 1)} />
        </Stack>
      ))}
    </Card>
  );
}

export function StorageScreen({ navigation }) {
  const services = useServices();
  const deletedCount = useProjectState((state) => listDeletedSummaries(state).length);
  const {
    value: sizes,
    error,
    reload,
  } = useAsyncValue(useCallback(() => measureStorage(services), [services]));
  const { progress, runTask } = useTask();
  const { showToast } = useToast();

  const clearCache = () =>
    runTask('Clearing', async () => {
      await services.tileCache.clear();
      showToast(`Freed ${formatSize(sizes.tiles)}.`);
      reload();
    });

  return (
    <Screen title="Storage">
      {error && <ReadErrorState onRetry={reload} />}
      {!sizes && !error && <LoadingState message="Measuring storage" />}
      {sizes && (
        <ScrollBody>
          <UsageCard sizes={sizes} />
          <Section
            title="Free up space"
            note="Clearing the cache loses nothing. Each sheet is drawn again when you next open it."
          >
            <RowCard>
              <ListRow
                icon="trash-outline"
                title="Trash"
                subtitle={formatCount(deletedCount, 'deleted project')}
                hasChevron
                onPress={() => navigation.navigate('Trash')}
              />
            </RowCard>
            <Button
              variant="secondary"
              label="Clear drawing cache"
              isLoading={progress !== null}
              isDisabled={sizes.tiles === 0}
              onPress={clearCache}
            />
          </Section>
        </ScrollBody>
      )}
    </Screen>
  );
}
