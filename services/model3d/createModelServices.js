import { GLView } from 'expo-gl';

export function createModelServices() {
  return { GlView: GLView };
}
