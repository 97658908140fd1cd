import { useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Spinner } from '../../../components/Progress';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import { FLOATING_SHADOW, RADIUS } from '../../../constants/theme';
import { formatCoordinate } from '../../../lib/geodesy/formatMapValue';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { parseLatLng } from '../../../lib/location/parseCoordinates';
import { PLACE_KINDS } from '../../../lib/location/placeKinds';
import { MAX_QUERY_LENGTH, usePlaceSearch } from '../hooks/usePlaceSearch';

const FLOATING = { ...FLOATING_SHADOW, borderRadius: RADIUS.control };
const RESULTS = { maxHeight: 280 };

function toCoordinatePlace({ lat, lng }) {
  return { kind: 'coordinates', name: formatCoordinate([lng, lat]), lat, lng };
}

/** A search field with its results. onSelect receives { kind, name, lat, lng }. */
export function PlaceSearch({ isFloating, autoFocus, getNear, onSelect }) {
  const [text, setText] = useState('');
  const latLng = parseLatLng(text);
  const search = usePlaceSearch(latLng ? '' : text, getNear);
  const places = latLng ? [toCoordinatePlace(latLng)] : search.places;

  function selectPlace(place) {
    Keyboard.dismiss();
    setText('');
    onSelect(place);
  }

  return (
    <Stack gap="xs" pointerEvents="box-none">
      <View style={isFloating && FLOATING}>
        <SearchField
          placeholder="Town, ZIP code or coordinates"
          value={text}
          autoFocus={autoFocus}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
          onSubmitEditing={() => places?.[0] && selectPlace(places[0])}
        />
      </View>
      {search.error && (
        <Banner
          isInset
          tone="danger"
          message={getErrorMessage(search.error)}
          actionLabel="Retry"
          onAction={search.retry}
        />
      )}
      {(places || search.isSearching) && (
        <ScrollView keyboardShouldPersistTaps="handled" style={isFloating && [FLOATING, RESULTS]}>
          <RowCard>
            {search.isSearching && (
              <ListRow leading={<Spinner label="Searching" />} title="Searching…" color="muted" />
            )}
            {places?.length === 0 && (
              <ListRow
                icon="search-outline"
                title="No place found"
                subtitle="Search has no streets. Add the town or ZIP code, or type coordinates."
              />
            )}
            {places?.map((place, index) => (
              <ListRow
                key={index}
                icon="location-outline"
                title={place.name}
                subtitle={PLACE_KINDS[place.kind].description}
                onPress={() => selectPlace(place)}
              />
            ))}
          </RowCard>
        </ScrollView>
      )}
    </Stack>
  );
}
