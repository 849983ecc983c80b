import { listAnswer } from '../../src/API/answers.js';

const POLL_MS = 30_000;

/** A PushChannel with no vendor behind it: it asks the server for new notifications. */
export const createPollingPush = () => {
  const listeners = new Set();
  let registration;

  const poll = async ({ api, now, services }, signal) => {
    let since = now();
    for (;;) {
      await services.clock.sleep(POLL_MS, signal);
      if (signal.aborted) return;
      const page = await api({
        path: '/notifications',
        params: { since },
        answer: listAnswer,
      }).catch(() => null);
      if (!page) continue;

      since = page.updatedSince;
      for (const notification of page.items.filter(({ read }) => !read))
        listeners.forEach(listener => listener(notification));
    }
  };

  return {
    register: async userSession => {
      registration?.abort();
      registration = new AbortController();
      poll(userSession, registration.signal);
      return `polling:${userSession.account.user.id}`;
    },

    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    unregister: async () => registration?.abort(),
  };
};
