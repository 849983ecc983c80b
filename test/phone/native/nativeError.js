/** The shape with which a native module rejects. */
export const createNativeError = (code, message = code) =>
  Object.assign(new Error(message), { code });
