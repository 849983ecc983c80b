/* global require */

// A build with no Firebase file links no Firebase, and loading it then throws.
const connect = () => {
  try {
    const sdk = require('@react-native-firebase/crashlytics');
    return { sdk, crashlytics: sdk.getCrashlytics() };
  } catch {
    return {};
  }
};

// Connecting is also what makes Crashlytics catch uncaught errors.
const { sdk, crashlytics } = connect();

export const reportError = error => {
  if (!crashlytics) return console.error(error);
  // Crashlytics ignores anything but an Error, and native modules reject with less.
  return sdk.recordError(
    crashlytics,
    error instanceof Error ? error : new Error(error?.message ?? error),
  );
};

/** Reports say which user and role, and nothing else about a person. */
export const tagCrashReports = user => {
  if (!crashlytics) return;
  Promise.all([
    sdk.setUserId(crashlytics, user?.id ?? ''),
    sdk.setAttribute(crashlytics, 'role', user?.role ?? ''),
  ]).catch(reportError);
};
