import isEqual from 'fast-deep-equal';

const SIGNED_FIELDS = [
  'agentId',
  'siteId',
  'sectorId',
  'date',
  'items',
  'comment',
  'photoIds',
];

/** The part of a check that a signature covers. */
export const getSignedContent = check =>
  Object.fromEntries(SIGNED_FIELDS.map(name => [name, check[name]]));

export const isSigned = ({ signature }) => Boolean(signature?.path);

export const isEditedSinceSigning = check =>
  isSigned(check) &&
  !isEqual(getSignedContent(check), getSignedContent(check.signature.version));

/** Whether the client can sign `check` as it now stands. */
export const awaitsSignature = check =>
  !check.voided && (!isSigned(check) || isEditedSinceSigning(check));
