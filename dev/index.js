import { Platform } from 'react-native';
import { startPhone } from './startPhone';
import { startPreview } from './startPreview';

if (Platform.OS === 'web') startPreview();
else startPhone();
