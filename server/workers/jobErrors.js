import { Refusal } from '@tidyround/domain/records/refusal';

// A structured clone of an error loses its class and its own properties.

export const serializeError = error => ({
  isRefusal: error instanceof Refusal,
  properties: {
    name: error.name,
    message: error.message,
    stack: error.stack,
    code: error.code,
    constraint: error.constraint,
    reason: error.reason,
    fields: error.fields,
  },
});

export const deserializeError = ({ isRefusal, properties }) =>
  isRefusal
    ? new Refusal(properties.code, properties)
    : Object.assign(new Error(), properties);
