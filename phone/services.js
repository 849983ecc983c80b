import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { openSettings } from 'react-native-permissions';
import uuid from 'react-native-uuid';
import { privacyPolicyUrl, serverUrl } from '../app.json';
import { APP_VERSION } from '../src/release.js';
import { connectivity } from './connectivity.js';
import { reportError } from './crashReports.js';
import { DateTimeInput } from './DateTimeInput.js';
import { files } from './files.js';
import { appState } from './foreground.js';
import {
  KeyboardArea,
  KeyboardFooter,
  KeyboardScroll,
  KeyboardSpacer,
} from './Keyboard.js';
import { notifier } from './notifier.js';
import { photoFiles } from './photoFiles.js';
import { pickPhotos } from './pickPhotos.js';
import { Scanner } from './Scanner.js';
import { secrets } from './secrets.js';

export const services = {
  appVersion: APP_VERSION,
  serverUrl,
  privacyPolicyUrl,
  serverSchemes: ['https'],
  language: new Intl.DateTimeFormat().resolvedOptions().locale,
  newId: () => uuid.v4(),
  storage: createAsyncStorage('tidyround'),
  secrets,
  connectivity,
  appState,
  photos: { ...photoFiles, pick: pickPhotos },
  files,
  notifier,
  reportError,
  openSettings: () => openSettings().catch(reportError),
  DateTimeInput,
  Scanner,
  hasTorch: true,
  KeyboardArea,
  KeyboardFooter,
  KeyboardScroll,
  KeyboardSpacer,
};
