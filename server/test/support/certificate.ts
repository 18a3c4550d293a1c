import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Writes a self-signed certificate for this machine, and its key, into `folder`. Answers with their paths. */
export function makeCertificate(folder) {
  const files = { cert: join(folder, 'server.crt'), key: join(folder, 'server.key') };
  const certify = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1,DNS:localhost';
  execFileSync('openssl', [...certify.split(' '), '-out', files.cert, '-keyout', files.key], { stdio: 'ignore' });
  return files;
}
