const MAX_VERSION_LENGTH = 40;
const MAX_LOGGED_COUNT = 20_000;

/** The app's version. Undefined for app 1.0 and for other programs. */
export const getAppVersion = req =>
  req.get('X-App-Version')?.slice(0, MAX_VERSION_LENGTH);

/** Returns a function that logs a signed-in request's app version, once per user and version. */
export const createAppVersionLogger = log => {
  const loggedKeys = new Set();

  return req => {
    const appVersion = getAppVersion(req);
    const { orgId, id: userId } = req.caller.actor;
    const key = `${userId} ${appVersion}`;
    if (!appVersion || loggedKeys.has(key)) return;

    if (loggedKeys.size === MAX_LOGGED_COUNT) loggedKeys.clear();
    loggedKeys.add(key);
    log.info({ orgId, userId, appVersion }, 'app version in use');
  };
};
