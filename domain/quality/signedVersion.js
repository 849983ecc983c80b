import { hasChanged } from '../records/hasChanged.js';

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
  isSigned(check) && hasChanged(check.signature.version, check, SIGNED_FIELDS);

/** Whether the client can sign `check` as it now stands. */
export const awaitsSignature = check =>
  !check.voided && (!isSigned(check) || isEditedSinceSigning(check));
