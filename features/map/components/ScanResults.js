import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ProgressBar, Spinner } from '../../../components/Progress';
import { ScrollBody } from '../../../components/Screen';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { usePlanScan } from '../hooks/usePlanScan';
import { SheetCrop } from './SheetCrop';

const KIND_LABELS = {
  address: 'Address',
  intersection: 'Intersection',
  town: 'Town',
  coordinates: 'Coordinates',
  grid: 'State Plane or UTM',
};

function CandidateCard({
  candidate: { kind, text, sourcePage, box, angle, isLikelyOffice },
  page,
  onPress,
}) {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row>
          <Fill>
            <Text variant="bodyMedium">{text}</Text>
            <Row>
              <Text variant="caption" color="muted">
                {KIND_LABELS[kind]} · Page {sourcePage}
              </Text>
              {isLikelyOffice && <Badge label="Likely an office" />}
            </Row>
          </Fill>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        <SheetCrop page={page} box={box} angle={angle} />
      </Card>
    </Touchable>
  );
}

function ScanProgress({ message, fraction, cancelScan }) {
  return (
    <Card>
      <Row gap="md">
        <Spinner label={message} />
        <Fill>
          <Text aria-live="polite">{message}…</Text>
        </Fill>
        <Button variant="link" label="Cancel" onPress={cancelScan} />
      </Row>
      <ProgressBar label="Reading the plan" fraction={fraction} />
    </Card>
  );
}

/** Scans file and lists its candidates as they are found. */
export function ScanResults({ file }) {
  const navigation = useNavigation();
  const scan = usePlanScan(file);
  const { status, candidates, pages, error, restartScan } = scan;
  const openMap = () => navigation.popTo('Map');
  const stopMessage =
    status === 'failed' ? getErrorMessage(error) : 'The pages were not read to the end.';

  function previewCandidate({ text, sourcePage, gridSystem }) {
    if (status === 'scanning') scan.cancelScan();
    navigation.navigate('ConfirmLocation', { text, sourcePage, gridSystem });
  }

  if (candidates.length === 0 && status === 'done') {
    return (
      <EmptyState
        icon="location-outline"
        title="No location found; search manually."
        message="Tallyrod reads the first three pages for an address, a town or coordinates."
        actionLabel="Search the map"
        onAction={openMap}
      />
    );
  }
  if (candidates.length === 0 && status !== 'scanning') {
    return (
      <EmptyState
        icon={status === 'failed' ? 'alert-circle-outline' : 'pause-outline'}
        title="Reading stopped"
        message={stopMessage}
        actionLabel="Read again"
        onAction={restartScan}
      >
        <Button variant="link" label="Search the map" onPress={openMap} />
      </EmptyState>
    );
  }
  return (
    <ScrollBody>
      <Stack>
        {status === 'scanning' && <ScanProgress {...scan} />}
        {(status === 'failed' || status === 'cancelled') && (
          <Banner
            isInset
            tone={status === 'failed' ? 'danger' : 'info'}
            message={stopMessage}
            actionLabel="Read again"
            onAction={restartScan}
          />
        )}
        {candidates.length > 0 && (
          <Text variant="caption" color="secondary">
            Tap one to preview it on the map. Nothing is placed until you confirm.
          </Text>
        )}
        {candidates.map((candidate) => (
          <CandidateCard
            key={`${candidate.kind}/${candidate.text}/${candidate.box}`}
            candidate={candidate}
            page={pages[candidate.sourcePage - 1]}
            onPress={() => previewCandidate(candidate)}
          />
        ))}
        {status !== 'scanning' && (
          <Button variant="link" label="Search the map instead" onPress={openMap} />
        )}
      </Stack>
    </ScrollBody>
  );
}
