import { createMapServices } from '../../services/map/createMapServices';
import { PreviewMap } from './PreviewMap';

/** Mapbox when the environment has a token, and the preview map otherwise. */
export function createDevPhoneMapServices(deviceServices) {
  const mapServices = createMapServices(deviceServices);
  return { ...mapServices, MapView: mapServices.MapView ?? PreviewMap };
}
