import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressDialog } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { useCommands } from '../../../components/useCommands';
import { useTask } from '../../../components/useTask';
import { useProject } from '../../../contexts/useProject';
import { useServices } from '../../../contexts/ServicesContext';
import { useSetting } from '../../../contexts/useSettings';
import { isCancellationError } from '../../../lib/cancellation';
import { formatScale } from '../../../lib/scale/formatScale';
import { planScaleCopy } from '../../../lib/scale/planScaleCopy';
import { formatCount } from '../../../lib/units/formatNumber';
import { analyzeSheet } from '../../../store/scale/analyzeSheet';
import { calibrateSheets } from '../../../store/scale/commands';
import { listSameSizeSheets } from '../../../store/scale/selectors';
import { ApplyScaleRow } from '../components/ApplyScaleRow';
import { SheetGuard } from '../components/SheetGuard';

const TITLE = 'Apply to other sheets';

async function checkSheet(sheetDocuments, sheet, scaleFtPerPx, signal) {
  try {
    return planScaleCopy(
      sheet,
      await analyzeSheet(sheetDocuments, sheet, { signal }),
      scaleFtPerPx,
    );
  } catch (error) {
    if (isCancellationError(error)) throw error;
    return { outcome: 'failed', isApplicable: false, error };
  }
}

function ApplyScale({ sheet }) {
  const navigation = useNavigation();
  const units = useSetting('units');
  const { sheetDocuments } = useServices();
  const { tryCommand } = useCommands();
  const { progress, runTask } = useTask();
  const otherSheets = listSameSizeSheets(
    useProject((project) => project),
    sheet,
  );
  const [selectedIds, setSelectedIds] = useState(() =>
    otherSheets.filter((other) => !other.scaleFtPerPx).map(({ id }) => id),
  );
  const [plansById, setPlansById] = useState({});
  const { scaleFtPerPx } = sheet;

  // A plan is obsolete once its sheet has been calibrated on another screen.
  const getPlan = (other) =>
    plansById[other.id]?.calibratedAt === other.calibratedAt ? plansById[other.id] : undefined;
  const selectedSheets = otherSheets.filter(
    (other) => selectedIds.includes(other.id) && getPlan(other)?.isApplicable !== false,
  );
  const uncheckedSheets = selectedSheets.filter((other) => !getPlan(other));

  function setSelected(sheetId, isSelected) {
    setSelectedIds((ids) => (isSelected ? [...ids, sheetId] : ids.filter((id) => id !== sheetId)));
  }

  function checkSheets() {
    runTask('Checking sheets', async ({ signal, onProgress }) => {
      for (const [index, other] of uncheckedSheets.entries()) {
        onProgress({
          message: `${other.name}, ${index + 1} of ${uncheckedSheets.length}`,
          fraction: index / uncheckedSheets.length,
        });
        const plan = await checkSheet(sheetDocuments, other, scaleFtPerPx, signal);
        setPlansById((plans) => ({
          ...plans,
          [other.id]: { ...plan, calibratedAt: other.calibratedAt },
        }));
        // A sheet with no evidence for the scale, such as a cover, takes it only when ticked again.
        if (!plan.isRecommended) setSelected(other.id, false);
      }
    });
  }

  function applyScale() {
    const calibrations = selectedSheets.map((other) => {
      const { outcome, scaleRegions } = getPlan(other);
      return { sheetId: other.id, scaleFtPerPx, isChecked: outcome === 'confirmed', scaleRegions };
    });
    const message = `Scale applied to ${formatCount(calibrations.length, 'sheet')}`;
    if (tryCommand(calibrateSheets, { calibrations }, message).isApplied) navigation.goBack();
  }

  const subtitle = `${formatScale(sheet, units)} from ${sheet.name}`;
  if (otherSheets.length === 0) {
    return (
      <Screen title={TITLE} subtitle={subtitle}>
        <EmptyState
          icon="copy-outline"
          title="No other sheets of this size"
          message="A scale carries over only between sheets of the same size. Calibrate the others one by one."
        />
      </Screen>
    );
  }

  const footer =
    uncheckedSheets.length > 0 ? (
      <Button
        label={`Check ${formatCount(uncheckedSheets.length, 'sheet')}`}
        onPress={checkSheets}
      />
    ) : (
      <Button
        label={`Apply to ${formatCount(selectedSheets.length, 'sheet')}`}
        isDisabled={selectedSheets.length === 0}
        onPress={applyScale}
      />
    );
  return (
    <Screen title={TITLE} subtitle={subtitle} footer={footer}>
      <Banner message="Each sheet is checked against its own dimensions before the scale is applied." />
      <FlashList
        data={otherSheets}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ApplyScaleRow
            sheet={item}
            plan={getPlan(item)}
            isSelected={selectedIds.includes(item.id)}
            onSelect={(isSelected) => setSelected(item.id, isSelected)}
            onCalibrate={() => navigation.push('Calibrate', { sheetId: item.id })}
          />
        )}
      />
      {progress && <ProgressDialog {...progress} />}
    </Screen>
  );
}

export function ApplyScaleScreen({ route }) {
  return <SheetGuard title={TITLE} sheetId={route.params.sheetId} Content={ApplyScale} />;
}
