/** Lets a loop be woken. `reset` returns a signal that aborts at the next `wake`. */
export const createWakeSignal = stopSignal => {
  let controller = new AbortController();
  const wake = () => controller.abort();
  stopSignal.addEventListener('abort', wake);
  return {
    wake,
    reset: () => {
      controller = new AbortController();
      return controller.signal;
    },
  };
};
