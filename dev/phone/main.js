import { Platform } from 'react-native';
import { launch } from '../../phone/launch.js';
import { standIns } from '../standIns/index.js';

// Android's emulator knows the computer that runs it as 10.0.2.2.
const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

launch({
  ...standIns,
  serverUrl: `http://${host}:3000`,
  serverSchemes: ['https', 'http'],
});
