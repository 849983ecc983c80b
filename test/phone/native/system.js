const createFirebaseModules = ({ tags, reports }) => ({
  NativeRNFBTurboApp: {
    getConstants: () => ({
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      FIREBASE_RAW_JSON: '{}',
    }),
  },
  NativeRNFBTurboCrashlytics: {
    getConstants: () => ({ isCrashlyticsCollectionEnabled: true }),
    setUserId: async id => {
      tags.userId = id;
    },
    setAttribute: async (name, value) => {
      tags[name] = value;
    },
    recordErrorPromise: async ({ message }) =>
      reports.push({ message, ...tags }),
  },
});

/** The instant that a native picker reports for `wallClock`. Its default offset differs from JavaScript's. */
export const getPickerTimestamp = (wallClock, { timeZoneName }) =>
  Date.parse(`${wallClock}${timeZoneName === 'UTC' ? 'Z' : '+05:45'}`);

/** Android's date or time dialog. It confirms `phone.selectedWallClock`, or cancels if that is null. */
const createDialogModule = (phone, confirmAction) => ({
  open: async options =>
    phone.selectedWallClock
      ? {
          action: confirmAction,
          timestamp: getPickerTimestamp(phone.selectedWallClock, options),
          utcOffset: 0,
        }
      : { action: 'dismissedAction' },
});

export const createSystemModules = (
  phone,
  { emitEvent, runHeadlessTask, suspend },
) => {
  const window = {
    width: phone.windowWidth,
    height: 844,
    scale: 3,
    fontScale: 1,
  };

  phone.setAppState = state => {
    phone.appState = state;
    emitEvent('appStateDidChange', { app_state: state });
  };

  phone.startBackgroundFetch = () => {
    const event = { taskId: 'fetch', timeout: false };
    if (phone.isIos) emitEvent('fetch', event);
    else runHeadlessTask('BackgroundFetch', event);
  };

  // Without React Native's `keyboardDidShow`, which Android may not send under a Modal.
  phone.showKeyboard = height =>
    emitEvent('KeyboardController::keyboardWillShow', { height });

  phone.pressBackButton = () => emitEvent('hardwareBackPress');

  return {
    DeviceInfo: {
      getConstants: () => ({
        Dimensions: { window, screen: window },
      }),
    },
    AppState: {
      getConstants: () => ({ initialAppState: phone.appState }),
      getCurrentAppState: () => {},
    },
    RNBackgroundFetch: {
      configure: async () => 2, // STATUS_AVAILABLE
      // The system may suspend the app as soon as it calls this.
      finish: () => {
        phone.isFetchFinished = true;
        suspend();
      },
    },
    RNCDatePicker: createDialogModule(phone, 'dateSetAction'),
    RNCTimePicker: createDialogModule(phone, 'timeSetAction'),
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    ...(phone.hasFirebase && createFirebaseModules(phone.crashlytics)),
  };
};
