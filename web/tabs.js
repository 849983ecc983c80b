const channel = new BroadcastChannel('tidyround');

/** Tabs share one queue. One of them sends it, and tells the others. */
export const tabs = {
  lead: async (work, signal) => {
    const hasLed = await navigator.locks.request(
      'lead',
      { ifAvailable: true },
      async lock => {
        if (lock) await work(false);
        return Boolean(lock);
      },
    );
    if (hasLed) return;
    await navigator.locks
      .request('lead', { signal }, () => work(true))
      .catch(error => {
        if (!signal.aborted) throw error;
      });
  },

  exclusive: (name, work) => navigator.locks.request(name, work),

  post: message => channel.postMessage(message),

  subscribe: listener => {
    const hear = ({ data }) => listener(data);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
