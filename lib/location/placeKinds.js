/** For each kind of search result: how it is described, and the map zoom that shows it. */
export const PLACE_KINDS = {
  coordinates: { description: 'Latitude and longitude', zoom: 17, isApproximate: false },
  zipCode: {
    description: 'Center of the ZIP code, not a street address',
    zoom: 13,
    isApproximate: true,
  },
  town: { description: 'Center of the town, not a street address', zoom: 12, isApproximate: true },
};

/** Returns the map focus, { coords, zoom }, that shows a search result. */
export function getPlaceFocus({ kind, lat, lng }) {
  return { coords: [[lng, lat]], zoom: PLACE_KINDS[kind].zoom };
}
