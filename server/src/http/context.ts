import type { Grant, Language } from '@backoffice/core';
import type { Db } from '../db/query-builder';
import type { Caller } from '../security/tokens';
import type { Services } from '../services';
import type { KeyedWrite } from './idempotency';

/** A request before any transaction is open. */
export interface IncomingRequest {
  services: Services;
  language: Language;
  /** The language with the client's region, for writing money. */
  locale: string;
  /** The client's network address, for limits. */
  address: string;
  keyedWrite: KeyedWrite | undefined;
  setHeader: (name: string, value: string) => void;
  /** For a page, which says what went wrong itself. */
  setStatus: (status: number) => void;
}

export interface SignedInRequest extends IncomingRequest {
  caller: Caller;
  /** The bytes of an upload. */
  file?: Buffer;
}

/** An open transaction, narrowed to one brand. */
export interface BrandContext {
  db: Db;
  now: string;
  publicUrl: string;
  brand: { id: string; currency: string; timezone: string };
  /** The stores that the request covers: the record's or named store, or else all the caller's. */
  storeIds: string[];
  /** The caller's membership, or null for an online customer. */
  memberId: string | null;
}

export interface MemberContext extends BrandContext {
  memberId: string;
  member: Grant;
  userId: string;
  language: Language;
}

export interface MenuContext extends BrandContext {
  storeId: string;
  takesOrders: boolean;
}
