import type { Config } from './config';
import type { Database } from './db/database';
import type { Mailer } from './mail';
import type { Keys } from './security/keys';

/** What the server shares between requests. None of it holds a request's state. */
export interface Services {
  config: Config;
  database: Database;
  keys: Keys;
  mailer: Mailer;
  /** The present moment in ISO form. */
  now: () => string;
  /** Where people reach this server, without a trailing slash. */
  publicUrl: () => string;
}
