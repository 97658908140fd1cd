import { useState } from 'react';
import { LENGTH_KEYBOARD } from '../../../components/AutosaveFields';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useSetting } from '../../../contexts/useSettings';
import { formatAccuracy, formatCoordinate } from '../../../lib/geodesy/formatMapValue';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { findGridPoint } from '../../../lib/location/parseCoordinates';
import { resolveCoordinates } from '../../../lib/location/resolveCoordinates';
import { GridSystemFields } from './GridSystemFields';
import { LocationErrorBanner } from './LocationErrorBanner';

function CoordinateForm({ coord, gridSystem, onChangeGridSystem, onSubmit }) {
  const [text, setText] = useState(coord ? formatCoordinate(coord) : '');
  const [error, setError] = useState(null);

  function submitText() {
    try {
      onSubmit(resolveCoordinates(text, gridSystem));
    } catch (submitError) {
      setError(getErrorMessage(submitError));
    }
  }

  return (
    <>
      <TextField
        label="Coordinates"
        hint="39.79839, -89.65403 or N 1142337.2 E 2441908.8"
        value={text}
        error={error}
        {...LENGTH_KEYBOARD}
        onSubmitEditing={submitText}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
      />
      {findGridPoint(text) && <GridSystemFields value={gridSystem} onChange={onChangeGridSystem} />}
      <Button label="Use coordinates" onPress={submitText} />
    </>
  );
}

/** Sets the map side of a pair from typed coordinates, or from locator (see usePosition). */
export function MapPointSheet({ title, locator, onClose, ...formProps }) {
  const units = useSetting('units');
  const { position, error, isWaiting, requestPosition } = locator;
  return (
    <BottomSheet title={title} subtitle="Where this point is on the ground" onClose={onClose}>
      <CoordinateForm {...formProps} />
      {error && <LocationErrorBanner isInset error={error} onRetry={requestPosition} />}
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={
          position
            ? `Use my position (${formatAccuracy(position.accuracyFt, units)})`
            : 'Find my position'
        }
        isLoading={isWaiting}
        onPress={position ? () => formProps.onSubmit(position.coord) : requestPosition}
      />
    </BottomSheet>
  );
}
