import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { Spinner } from '../../../components/Progress';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { isReducedPageSize } from '../../../lib/scale/calibration';
import { formatScale } from '../../../lib/scale/formatScale';
import { formatCount } from '../../../lib/units/formatNumber';
import { listSameSizeSheets } from '../../../store/scale/selectors';
import { ScaleField } from './ScaleField';

const LOADING_ROW = { minHeight: 186, justifyContent: 'center' };
const FLUSH_ROW = { marginHorizontal: -SPACING.gutter, marginVertical: -SPACING.sm };
const FILL = { flex: 1 };

function CheckBanners({ sheet, choice }) {
  const { check, offers, scaleFtPerPx, selectScale } = choice;
  const units = useSetting('units');
  const formatValue = (value) => formatScale({ scaleFtPerPx: value }, units);
  if (!check)
    return <Banner isInset message="No printed scale was found. Choose one, or use two points." />;
  if (check.status === 'unverified') {
    const reason = isReducedPageSize(sheet)
      ? 'A page this small is usually a reduced print.'
      : 'There are no dimensions to check this scale against.';
    return <Banner isInset tone="warning" message={`${reason} Check it on a distance you know.`} />;
  }
  const dimensions = formatCount(check.dimensions.length, 'dimension');
  if (check.status === 'contradicted') {
    const message = `Does not match. ${dimensions} on this sheet give ${formatValue(check.measuredScaleFtPerPx)}.`;
    return (
      <Banner
        isInset
        tone="danger"
        message={message}
        actionLabel="Switch"
        onAction={() => selectScale(check.measuredScaleFtPerPx)}
      />
    );
  }
  const [firstOffer, printedOffer] = offers;
  const isCorrected =
    firstOffer?.source === 'dimensions' && firstOffer.scaleFtPerPx === scaleFtPerPx && printedOffer;
  return (
    <Stack gap="sm">
      <Banner isInset tone="success" message={`Matches ${dimensions} on this sheet`} />
      {isCorrected && (
        <Banner
          isInset
          tone="warning"
          message={`The sheet says ${formatValue(printedOffer.scaleFtPerPx)}, but this copy is not at its original size.`}
        />
      )}
      {check.otherCount > 0 && (
        <Banner
          isInset
          tone="warning"
          message={`${check.otherCount} more are at another scale. Give that detail a region before measuring it.`}
        />
      )}
    </Stack>
  );
}

/** Offers the printed and standard scales. choice comes from useScaleChoice. */
export function OffersPanel({ sheet, analysisState, choice, flow }) {
  const { isLoading, error, retry } = analysisState;
  const { scaleFtPerPx, check } = choice;
  const hasOtherSheets = useProject((project) =>
    listSameSizeSheets(project, sheet).some((other) => !other.scaleFtPerPx),
  );
  if (isLoading) {
    return (
      <Row style={LOADING_ROW}>
        <Spinner label="Reading the sheet" />
        <Text color="secondary">Reading scales and dimensions…</Text>
      </Row>
    );
  }
  const isConfirmed = check?.status === 'confirmed';
  const canDeclineCheck = check?.status === 'unverified' && !isReducedPageSize(sheet);
  const acceptScale = () => flow.acceptCalibration({ scaleFtPerPx, isChecked: isConfirmed });
  return (
    <>
      <ScaleField
        label="Scale"
        sheet={sheet}
        offers={choice.offers}
        value={scaleFtPerPx}
        onChange={choice.selectScale}
      />
      {error && (
        <Banner
          isInset
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel="Retry"
          onAction={retry}
        />
      )}
      {(check || !error) && <CheckBanners sheet={sheet} choice={choice} />}
      {hasOtherSheets && (
        <Stack style={FLUSH_ROW}>
          <CheckRow
            title="Then apply to other sheets"
            isChecked={flow.appliesToOthers}
            onChange={flow.setAppliesToOthers}
          />
        </Stack>
      )}
      {isConfirmed ? (
        <Button label="Use this scale" onPress={acceptScale} />
      ) : (
        <Row align="stretch">
          {canDeclineCheck && (
            <Button variant="secondary" label="Skip check" onPress={acceptScale} />
          )}
          <Button
            label="Check with two taps"
            style={FILL}
            isDisabled={!scaleFtPerPx}
            onPress={() => flow.pushStep({ name: 'tapCheck', calibration: { scaleFtPerPx } })}
          />
        </Row>
      )}
    </>
  );
}
