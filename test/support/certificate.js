import { execFileSync } from 'node:child_process';
import path from 'node:path';

const SELF_SIGNED =
  'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';

/** Writes a self-signed certificate for 127.0.0.1, and its key, into `directory`. */
export const createCertificate = directory => {
  const keyPath = path.join(directory, 'key.pem');
  const certificatePath = path.join(directory, 'cert.pem');
  execFileSync(
    'openssl',
    [...SELF_SIGNED.split(' '), '-keyout', keyPath, '-out', certificatePath],
    { stdio: 'ignore' },
  );
  return { keyPath, certificatePath };
};
