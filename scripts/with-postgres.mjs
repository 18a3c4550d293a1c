// Runs a command with TEST_DATABASE_URL set, starting a throwaway PostgreSQL unless one is given.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres.mjs';

const postgres = process.env.TEST_DATABASE_URL ? undefined : await startPostgres();
// Ctrl-C reaches the command too, and the clean-up below still runs.
process.on('SIGINT', () => undefined);
const [command, ...parameters] = process.argv.slice(2);
const { status } = spawnSync(command, parameters, {
  stdio: 'inherit',
  env: { TEST_DATABASE_URL: postgres?.url, ...process.env },
});
postgres?.remove();
process.exitCode = status ?? 1;
