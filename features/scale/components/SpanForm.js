import { useState } from 'react';
import { Keyboard } from 'react-native';
import { LENGTH_KEYBOARD } from '../../../components/AutosaveFields';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { computeScale } from '../../../lib/scale/calibration';
import { parseLength } from '../../../lib/units/parseLength';

const EXAMPLES = { ft: `e.g. 24' 6"`, in: 'e.g. 36', m: 'e.g. 7.2', mm: 'e.g. 2400' };
const UNIT_OPTIONS = Object.keys(EXAMPLES).map((unit) => ({ value: unit, label: unit }));
const UNIT_COLUMN = { width: 180 };
const FILL = { flex: 1 };
const MOVE_END_HINT = 'If this point is off the end, tap the right spot.';

/** Returns the result that replaces a verdict while an end of span is imprecise. */
function requestInspection({ isInspecting, inspectImpreciseEnd }) {
  return {
    tone: 'warning',
    message: isInspecting
      ? MOVE_END_HINT
      : 'From this far out, a tap can land on the wrong line. Check the ends up close.',
    submitLabel: isInspecting ? 'Check the other end' : 'Check the ends',
    submit: inspectImpreciseEnd,
  };
}

function evaluateInput(span, evaluateSpan) {
  const { points, distanceText, unit } = span;
  if (points.length < 2) return {};
  try {
    const distanceFt = parseLength(distanceText, unit);
    const scaleFtPerPx = computeScale(...points, distanceFt);
    const result = evaluateSpan({ points, distanceFt, scaleFtPerPx });
    if (span.hasImpreciseEnd && !result.isConfirmed) return { result: requestInspection(span) };
    const hint = span.isInspecting && !result.isConfirmed ? ` ${MOVE_END_HINT}` : '';
    return { result: { ...result, message: result.message + hint } };
  } catch (error) {
    if (error.name !== 'AppError') throw error;
    return { error };
  }
}

/**
 * Takes the real distance between span's two points. evaluateSpan({ points, distanceFt,
 * scaleFtPerPx }) returns { tone, message, isConfirmed?, submitLabel?, submit }, or throws an
 * AppError. Unless other evidence confirms the result, imprecise ends are inspected before submit.
 */
export function SpanForm({ span, prompt, submitLabel, isLoading, evaluateSpan, onSkip }) {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { points, distanceText, unit, setDistanceText, setUnit, clearPoints } = span;
  const { result, error } = evaluateInput(span, evaluateSpan);
  const instructions = [
    prompt,
    'Now tap the other end. Press and drag for the magnifier.',
    'Enter the real distance. Drag a point to adjust it.',
  ];
  const isErrorShown = error && hasSubmitted;

  function submitSpan() {
    setHasSubmitted(true);
    if (!result || isLoading) return;
    Keyboard.dismiss();
    result.submit();
  }

  return (
    <>
      <Banner
        isInset
        tone={isErrorShown ? 'danger' : result?.tone}
        message={
          isErrorShown ? getErrorMessage(error) : (result?.message ?? instructions[points.length])
        }
        actionLabel={points.length > 0 ? 'Clear' : undefined}
        onAction={clearPoints}
      />
      <Row align="flex-start">
        <Fill>
          <TextField
            {...LENGTH_KEYBOARD}
            label="Distance"
            placeholder={EXAMPLES[unit]}
            value={distanceText}
            returnKeyType="done"
            onChangeText={setDistanceText}
          />
        </Fill>
        <Stack gap="xs" style={UNIT_COLUMN}>
          <Text variant="caption" color="secondary">
            Unit
          </Text>
          <SegmentedControl label="Unit" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
        </Stack>
      </Row>
      <Row align="stretch">
        {onSkip && <Button variant="secondary" label="Skip check" onPress={onSkip} />}
        <Button
          label={result?.submitLabel ?? submitLabel}
          style={FILL}
          isLoading={isLoading && points.length === 2}
          isDisabled={points.length < 2}
          onPress={submitSpan}
        />
      </Row>
    </>
  );
}
