import type { Access, Language } from '@backoffice/core';
import type { Db } from '../db/query-builder';
import type { Caller, TillCaller } from '../security/callers';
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
  userAgent: string | undefined;
  acceptEncoding: string | undefined;
  keyedWrite: KeyedWrite | undefined;
  setHeader: (name: string, value: string) => void;
  /** For a page, which says what went wrong itself. */
  setStatus: (status: number) => void;
}

/** From a person or a till. */
export interface MemberRequest extends IncomingRequest {
  caller: Caller | TillCaller;
  /** The bytes of an upload. */
  file?: Buffer;
  /** Fields of the path's record, as the caller last saw them. */
  expected?: Record<string, unknown>;
}

export interface SignedInRequest extends MemberRequest {
  caller: Caller;
}

/** An open transaction, narrowed to one brand. */
export interface BrandContext {
  db: Db;
  now: string;
  publicUrl: string;
  brand: { id: string; currency: string; timezone: string };
  /** The stores that the request covers: the record's or named store, or else all where the route's right is held. */
  storeIds: string[];
  /** The caller's membership or till, or null for an online customer. */
  memberId: string | null;
}

export interface MemberContext extends BrandContext {
  memberId: string;
  access: Access;
  /** Null for a till. */
  userId: string | null;
  language: Language;
}

export interface MenuContext extends BrandContext {
  storeId: string;
  takesOrders: boolean;
}
