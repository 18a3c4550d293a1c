import { readdirSync, readFileSync } from 'node:fs';
import { defineConfig } from 'vitest/config';

const inRoot = (path) => new URL(path, import.meta.url);
const testFiles = ['core', 'server']
  .flatMap((folder) => readdirSync(inRoot(folder), { recursive: true }).map((file) => `${folder}/${file}`))
  .filter((file) => file.endsWith('.test.ts') && !file.includes('node_modules'))
  .map((file) => file.replaceAll('\\', '/'));

// Loading the server and PGlite costs more than most files' tests, so files share a process. One that mocks a module,
// or relies on the hooks that processes.ts adds as it loads, gets its own.
const needsOwnProcess = (file) => /vi\.mock\(|\/processes'/.test(readFileSync(inRoot(file), 'utf8'));

const project = (name, isolate) => ({
  test: {
    name,
    isolate,
    include: testFiles.filter((file) => needsOwnProcess(file) === isolate),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({ test: { projects: [project('alone', true), project('shared', false)] } });
