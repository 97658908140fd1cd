import { GLView } from 'expo-gl';
import { installFinalizationRegistry } from './installFinalizationRegistry';

export function createModelServices() {
  installFinalizationRegistry();
  return { GlView: GLView };
}
