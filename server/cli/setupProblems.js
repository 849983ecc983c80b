/** Something that the person at the terminal can put right. */
export class SetupProblem extends Error {}

const NO_DATABASE =
  'PostgreSQL does not answer: start it, or set DATABASE_URL to its address (see .env.example).';
const WRONG_LOGIN =
  'PostgreSQL refused the user or password: correct them in DATABASE_URL (see .env.example).';
const UNKNOWN_AUTHORITY =
  "PostgreSQL's certificate is from an unknown authority: set sslmode=verify-full&sslrootcert=<path of that authority's PEM file> in DATABASE_URL.";

const SENTENCES = {
  DEPTH_ZERO_SELF_SIGNED_CERT: UNKNOWN_AUTHORITY,
  SELF_SIGNED_CERT_IN_CHAIN: UNKNOWN_AUTHORITY,
  UNABLE_TO_GET_ISSUER_CERT: UNKNOWN_AUTHORITY,
  UNABLE_TO_GET_ISSUER_CERT_LOCALLY: UNKNOWN_AUTHORITY,
  UNABLE_TO_VERIFY_LEAF_SIGNATURE: UNKNOWN_AUTHORITY,
  ERR_TLS_CERT_ALTNAME_INVALID:
    "PostgreSQL's certificate is for another host name: use that name in DATABASE_URL.",
  ECONNREFUSED: NO_DATABASE,
  ENOTFOUND: NO_DATABASE,
  EAI_AGAIN: NO_DATABASE,
  EHOSTUNREACH: NO_DATABASE,
  ETIMEDOUT: NO_DATABASE,
  ERR_INVALID_URL:
    'DATABASE_URL is not a valid address: percent-encode any special characters in its password.',
  28000: WRONG_LOGIN,
  '28P01': WRONG_LOGIN,
  '3D000':
    'The database named in DATABASE_URL does not exist: create it with createdb.',
  42501:
    'The database user lacks a right: it must own its database and have CREATEROLE, and CREATEDB for dev and tests.',
};

const sentenceFor = error => {
  if (error instanceof SetupProblem) return error.message;
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is busy: stop what uses it, or set PORT to another one.`;
  }
  if (error.syscall === 'listen') {
    return `This machine will not listen on ${error.address}:${error.port}: change HOST or PORT.`;
  }
  // pg gives these two no code.
  if (error.message?.startsWith('SASL')) return WRONG_LOGIN;
  if (error.message?.includes('connection timeout')) return NO_DATABASE;
  return error.syscall === 'connect' ? NO_DATABASE : SENTENCES[error.code];
};

/** Runs a command, which ends with one sentence if its set-up is at fault. */
export const explainingSetup = async command => {
  try {
    await command();
  } catch (error) {
    console.error(sentenceFor(error) ?? error);
    process.exit(1);
  }
};
