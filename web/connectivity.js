export const connectivity = {
  subscribe: listener => {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    addEventListener('online', () => listener(), options);
    addEventListener('offline', () => listener(), options);
    addEventListener(
      'visibilitychange',
      () => document.hidden || listener(),
      options,
    );
    return () => subscription.abort();
  },
};
