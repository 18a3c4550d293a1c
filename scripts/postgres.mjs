import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const output = (command, ...parameters) => execFileSync(command, parameters, { encoding: 'utf8' }).trim();

const READY_ROLES = [
  'create role backoffice_request',
  'create role backoffice login createdb in role backoffice_request',
];

/** Starts a throwaway PostgreSQL on loopback. Its `url` is that of a user who is no superuser. */
export async function startPostgres(roles = READY_ROLES) {
  const programs = output('pg_config', '--bindir');
  const folder = mkdtempSync(join(tmpdir(), 'backoffice-postgres-'));
  // PostgreSQL refuses to run as root.
  const user =
    process.getuid?.() === 0
      ? { uid: Number(output('id', '-u', 'postgres')), gid: Number(output('id', '-g', 'postgres')) }
      : {};
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const tool = (name, ...parameters) =>
    execFileSync(join(programs, name), parameters, { ...user, cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
  const control = (...parameters) => tool('pg_ctl', '-D', 'data', '-w', '-l', 'log', ...parameters);

  const port = await freePort();
  const start = () => control('-o', `-p ${port} -c listen_addresses=127.0.0.1 -k ${folder}`, 'start');
  const stop = (mode = 'fast') => control('-m', mode, 'stop');
  tool('initdb', '-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  start();
  const administer = (statement) => tool('psql', '-h', folder, '-p', String(port), '-U', 'postgres', '-c', statement);
  for (const statement of [...roles, 'create database backoffice owner backoffice']) administer(statement);
  return {
    url: `postgres://backoffice@127.0.0.1:${port}/backoffice`,
    folder,
    user,
    administer,
    start,
    stop,
    remove() {
      stop();
      rmSync(folder, { recursive: true });
    },
  };
}
