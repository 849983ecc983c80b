/** Lets a loop be woken. `reset` gives a signal that aborts at the next `ring`. */
export const createWakeSignal = stopSignal => {
  let controller = new AbortController();
  const ring = () => controller.abort();
  stopSignal.addEventListener('abort', ring);
  return { ring, reset: () => (controller = new AbortController()).signal };
};
