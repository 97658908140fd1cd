import * as Location from 'expo-location';
import { AppError } from '../../lib/AppError';
import { METERS_PER_FOOT } from '../../lib/units/lengthUnits';

const WATCH_OPTIONS = { timeInterval: 1000, distanceInterval: 0 };

/** Converts a W3C-shaped location to { coord: [lng, lat], accuracyFt }. */
function toPosition({ coords: { longitude, latitude, accuracy } }) {
  return {
    coord: [longitude, latitude],
    accuracyFt: accuracy === null ? null : accuracy / METERS_PER_FOOT,
  };
}

export const deviceLocation = {
  /** Asks for permission, then reports each position. Resolves to the function that stops it. */
  async watchPosition(onPosition, onError) {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw new AppError('locationDenied', 'foreground location permission was denied');
    if (!(await Location.hasServicesEnabledAsync()))
      throw new AppError('locationUnavailable', 'location services are disabled');
    const subscription = await Location.watchPositionAsync(
      { ...WATCH_OPTIONS, accuracy: Location.Accuracy.BestForNavigation },
      (location) => onPosition(toPosition(location)),
      (reason) => onError(new AppError('locationUnavailable', `position watch failed: ${reason}`)),
    );
    return () => subscription.remove();
  },
};
