import { once } from 'node:events';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { Server } from '../http/app';
import { operatorOn, type AccountTask, type Operator } from './operator';

const LONGEST_SOCKET_PATH = 100;

// Whoever can enter this folder can already read the database beside it.
const socketFolderIn = (dataDir: string) => join(dataDir, 'commands');

/** The system cuts a long socket path short without a word, so a deep folder is reached through a passing link. */
async function withSocketPath<Result>(dataDir: string, use: (path: string) => Promise<Result>): Promise<Result> {
  const path = join(socketFolderIn(dataDir), 'socket');
  if (Buffer.byteLength(path) <= LONGEST_SOCKET_PATH) return use(path);
  const shortcut = await mkdtemp(join(tmpdir(), 'backoffice-'));
  try {
    await symlink(socketFolderIn(dataDir), join(shortcut, 'to'));
    return await use(join(shortcut, 'to', 'socket'));
  } finally {
    await rm(shortcut, { recursive: true });
  }
}

async function answer(operator: Operator, command: IncomingMessage, reply: ServerResponse): Promise<void> {
  if (command.url === '/backup') await operator.backup(reply);
  else if (command.url === '/account') {
    await operator.onAccount((await json(command)) as AccountTask).then(
      (outcome) => reply.end(outcome),
      (error: Error) => reply.writeHead(409).end(error.message),
    );
  } else reply.destroy();
}

/** Lets commands reach the embedded database while this server holds its lock. Returns the function that stops it. */
export async function listenForCommands({ app, services }: Server): Promise<() => Promise<void>> {
  const { dataDir } = services.config;
  const operator = operatorOn(services.database);
  const listener = createServer((command, reply) => {
    answer(operator, command, reply).catch((error: unknown) => {
      app.log.error({ stack: (error as Error).stack }, 'A command failed');
      reply.destroy();
    });
  });
  const removeSocket = () => rm(socketFolderIn(dataDir), { recursive: true, force: true });
  await removeSocket();
  await mkdir(socketFolderIn(dataDir), { mode: 0o700 });
  // Windows and some shared folders have no such sockets, which is no reason to keep the shop closed.
  await withSocketPath(dataDir, (path) => once(listener.listen(path), 'listening')).catch((error: unknown) =>
    app.log.warn(
      { code: (error as NodeJS.ErrnoException).code },
      'Commands will work only while the server is stopped',
    ),
  );
  return () => {
    listener.close().closeAllConnections();
    return removeSocket();
  };
}

export function operatorThroughSocket(dataDir: string): Operator {
  const send = (path: string, body?: string) =>
    withSocketPath(dataDir, async (socketPath) => {
      const sent = request({ socketPath, path, method: 'POST', agent: false }).end(body);
      return ((await once(sent, 'response')) as [IncomingMessage])[0];
    }).catch((error: NodeJS.ErrnoException) => {
      throw new Error(`The process that is using ${dataDir} did not answer (${error.code}). Try again in a moment.`);
    });
  return {
    backup: async (destination) => pipeline(await send('/backup'), destination),
    async onAccount(task) {
      const reply = await send('/account', JSON.stringify(task));
      if (reply.statusCode !== 200) throw new Error(await text(reply));
      return text(reply);
    },
  };
}
