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

function evaluateInput({ points, distanceText, unit }, evaluateSpan) {
  if (points.length < 2) return {};
  try {
    const distanceFt = parseLength(distanceText, unit);
    return {
      result: evaluateSpan({
        points,
        distanceFt,
        scaleFtPerPx: computeScale(...points, distanceFt),
      }),
    };
  } catch (error) {
    if (error.name !== 'AppError') throw error;
    return { error };
  }
}

/**
 * Takes the real distance between span's two points. evaluateSpan({ points, distanceFt,
 * scaleFtPerPx }) returns { tone, message, submitLabel?, submit }, or throws an AppError.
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
