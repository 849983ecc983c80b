/** A page or a batch response ends with the record that takes it past this size. */
export const MAX_RESPONSE_BYTES = 6_000_000;

/** Returns `isFull(responses)`, for one growing list of `{ body }`. */
export const createResponseMeter = () => {
  let byteCount = 0;
  let measuredCount = 0;

  return responses => {
    for (const { body } of responses.slice(measuredCount)) {
      byteCount += Buffer.byteLength(JSON.stringify(body));
    }
    measuredCount = responses.length;
    return byteCount >= MAX_RESPONSE_BYTES;
  };
};
