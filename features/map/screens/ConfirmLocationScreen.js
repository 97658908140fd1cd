import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import { Fill, Stack } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { useCommands } from '../../../components/useCommands';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { SPACING } from '../../../constants/theme';
import { useIsShortLayout, useIsWideLayout, useStyles } from '../../../contexts/useTheme';
import { formatCoordinate } from '../../../lib/geodesy/formatMapValue';
import { UNKNOWN_GRID_SYSTEM } from '../../../lib/geodesy/gridZones';
import { MAP_COLORS } from '../../../lib/geodesy/mapScene';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { findGridPoint } from '../../../lib/location/parseCoordinates';
import { getPlaceFocus, PLACE_KINDS } from '../../../lib/location/placeKinds';
import { addLocationPin } from '../../../store/map/commands';
import { GridSystemFields } from '../components/GridSystemFields';
import { MapHandle } from '../components/MapHandle';
import { MapPane } from '../components/MapPane';
import { useMapStatus } from '../hooks/useMapStatus';
import { useResolvedPlace } from '../hooks/useResolvedPlace';

/** Returns the Banner props that say how exact the pin is, or why there is none. */
function getNotice({ error, isSearching, places, retry }, place, movedCoord) {
  if (movedCoord) return { message: `Pin moved to ${formatCoordinate(movedCoord)}.` };
  if (error)
    return {
      tone: 'warning',
      message: `${getErrorMessage(error)}${retry ? ' Or tap the site on the map.' : ''}`,
      actionLabel: retry && 'Retry',
      onAction: retry,
    };
  if (isSearching) return { message: 'Looking it up…' };
  if (places?.length === 0)
    return {
      tone: 'warning',
      message: 'No town or ZIP code matches. Correct the text, or tap the site on the map.',
    };
  if (!place) return null;
  if (!PLACE_KINDS[place.kind].isApproximate)
    return {
      message: `The pin is at ${formatCoordinate([place.lng, place.lat])}. Check that this is the site.`,
    };
  return {
    tone: 'warning',
    message: `This is the center of ${place.name}, not a street address. Tap the site to move the pin there.`,
  };
}

/** Params: a candidate's text, sourcePage and gridSystem. Only Confirm stores anything. */
export function ConfirmLocationScreen({ navigation, route: { params } }) {
  const styles = useStyles(createStyles);
  const isWide = useIsWideLayout();
  const isShort = useIsShortLayout();
  const { tryCommand } = useCommands();
  const [text, setText] = useState(params.text);
  const [gridSystem, setGridSystem] = useState(params.gridSystem ?? UNKNOWN_GRID_SYSTEM);
  const [chosenPlace, setChosenPlace] = useState(null);
  const [move, setMove] = useState(null);
  const result = useResolvedPlace(text, gridSystem, useMapStatus() === 'ready');
  const places = result.places ?? [];
  const place = places.includes(chosenPlace) ? chosenPlace : places[0];
  const focus = useMemo(() => (place ? getPlaceFocus(place) : null), [place]);

  // A moved pin stays while the text is corrected, and resets when the text names another place.
  const movedCoord = move && (!place || move.placeName === place.name) ? move.coord : null;
  const coord = movedCoord ?? focus?.coords[0];
  const movePin = (nextCoord) => setMove({ coord: nextCoord, placeName: place?.name });
  const notice = getNotice(result, place, movedCoord);

  function confirmPin() {
    const { isApplied, result: pinId } = tryCommand(addLocationPin, {
      coord,
      label: text,
      sourcePage: params.sourcePage,
    });
    if (isApplied) navigation.popTo('Map', { pinId });
  }

  const form = (
    <Stack gap="sm" style={styles.form}>
      <TextField
        label={`Text on page ${params.sourcePage}`}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
      />
      {findGridPoint(text) && <GridSystemFields value={gridSystem} onChange={setGridSystem} />}
      {places.length > 1 && (
        <SelectField
          label="Town"
          options={places.map(({ name }, index) => ({ value: index, label: name }))}
          value={places.indexOf(place)}
          onChange={(index) => setChosenPlace(places[index])}
        />
      )}
    </Stack>
  );
  const isBeside = isWide || isShort;
  const confirmButton = <Button label="Confirm" isDisabled={!coord} onPress={confirmPin} />;
  return (
    <Screen title="Preview location" footer={!isBeside && confirmButton}>
      <Fill style={isBeside && styles.row}>
        <View style={[styles.panel, isBeside ? styles.beside : styles.above]}>
          <ScrollView keyboardShouldPersistTaps="handled">
            {form}
            {notice && <Banner {...notice} />}
          </ScrollView>
          {isBeside && <View style={styles.form}>{confirmButton}</View>}
        </View>
        <MapPane
          focus={focus}
          unavailableHint="Without the map, only coordinates can be confirmed."
          handles={
            coord
              ? [{ id: 'pin', coord, element: <MapHandle kind="pin" color={MAP_COLORS.pin} /> }]
              : []
          }
          onTap={movePin}
          onHandleDrop={(_, nextCoord) => movePin(nextCoord)}
        />
      </Fill>
    </Screen>
  );
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row' },
  panel: { backgroundColor: colors.surface },
  above: { maxHeight: '65%' },
  beside: { width: 360, borderRightWidth: 1, borderRightColor: colors.border },
  form: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
