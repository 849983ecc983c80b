import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getDirection } from '@tidyround/domain/translations/languages';
import { APP_VERSION } from '../src/release.js';
import { connectivity } from './connectivity.js';
import { DateTimeInput } from './DateTimeInput.js';
import { files } from './files.js';
import { locks } from './locks.js';
import { photos } from './photos.js';
import { Scanner } from './Scanner.js';
import { borrowFocus, focusScreen } from './screenFocus.js';
import { storage } from './storage.js';

const secretStorage = createAsyncStorage('tidyround-secrets');

export const services = {
  appVersion: APP_VERSION,
  serverUrl: location.origin,
  language: navigator.language,
  fontFamily: '"Inter Variable", system-ui, sans-serif',
  newId: () => crypto.randomUUID(),
  storage,
  secrets: {
    get: () => secretStorage.getItem('tokens'),
    set: value => secretStorage.setItem('tokens', value),
  },
  connectivity,
  locks,
  photos,
  files,
  focusScreen,
  Scanner,
  borrowFocus,
  // ActionSheet passes no label to the Modal around `element`.
  labelDialog: (element, label) =>
    element.closest('[aria-modal]').setAttribute('aria-label', label),
  hasFinePointer: matchMedia('(pointer: fine)').matches,
  setDocumentLanguage: language => {
    document.documentElement.lang = language;
    // Modals render outside the app's root view.
    document.documentElement.dir = getDirection(language);
  },
  setDocumentTitle: title =>
    (document.title = title ? `${title} · Tidyround` : 'Tidyround'),
  DateTimeInput,
};
