import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// The build copies these beside the bundle, which runs from dist/ as this file runs from server/src/.
const bundled = !import.meta.url.endsWith('.ts');
const folder = (inBundle: string, inSource: string) =>
  fileURLToPath(new URL(bundled ? inBundle : inSource, import.meta.url));

export const migrationsFolder = folder('./migrations/', '../migrations/');
export const browserAppFolder = folder('./app/', '../../dist/app/');
export const menuPageFolder = folder('./menu-page/', '../../dist/menu-page/');
export const browserBuildFile = `${browserAppFolder}build.json`;

export const embeddedDatabaseIn = (dataDir: string): string => join(dataDir, 'database');
