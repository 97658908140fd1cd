import { View } from 'react-native';

export function ColorSwatch({ color, size = 12 }) {
  return <View style={{ width: size, height: size, borderRadius: 3, backgroundColor: color }} />;
}
