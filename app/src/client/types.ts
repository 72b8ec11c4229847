import type {
  AssignmentDetail,
  Credentials,
  District,
  Instant,
  NewChange,
  PendingChange,
  Route,
  User,
} from '@porchlight/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { EndReason } from '../api/types';
import type { Services } from '../services';
import type { RefusedChange } from '../sync/outbox';

export type { EndReason, RefusedChange };

/** `district` is there as soon as `user` is. */
export type SessionState =
  | { phase: 'opening' }
  | { phase: 'signedOut'; reason?: EndReason }
  | { phase: 'signedIn'; user: User; district: District };

/** The server's copy with the queue applied on top. */
export interface WorkState {
  /** False until the cache or the first sync has filled it. */
  ready: boolean;
  /**
   * An advocate's: the loaded years, and from any year what is open, has a follow-up, or is on an
   * unfinished route. A coordinator's: those handed to `keepListed` and `keepOpened`.
   */
  assignments: ReadonlyMap<string, AssignmentDetail>;
  routes: ReadonlyMap<string, Route>;
  /** Newly assigned, and not yet opened on this device. */
  unopenedIds: ReadonlySet<string>;
}

export interface QueueState {
  pending: PendingChange[];
  /** The assignments and routes that a pending change names. */
  waitingIds: ReadonlySet<string>;
  /** Needs attention. */
  refused: RefusedChange[];
  /** Some unsent work is stored here that the device can no longer decrypt. */
  hasUnreadable: boolean;
  online: boolean;
  syncing: boolean;
  /** Why the last sync failed, if it did. */
  failure: Error | null;
  lastSentAt: Instant | null;
  lastReceivedAt: Instant | null;
  /** The feed's. It moves whenever anything in the district changes. */
  cursor: string;
}

export interface Drafts {
  read<Draft>(key: string): Promise<Draft | undefined>;
  write(key: string, draft: unknown): Promise<void>;
  clear(key: string): Promise<void>;
}

export interface SaveOptions {
  /** The draft that these changes finish. */
  draftKey?: string;
  /** The refused change that these re-enter. */
  replaces?: string;
}

export interface Client {
  services: Services;
  stores: {
    session: StoreApi<SessionState>;
    work: StoreApi<WorkState>;
    queue: StoreApi<QueueState>;
  };
  drafts: Drafts;
  newId(): string;
  /** Resumes the last session, with or without signal. */
  open(): Promise<void>;
  /** Stops its timers and requests, and leaves the session to be resumed. */
  close(): void;
  signIn(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  /**
   * Stores the changes, all or none, shows their effect and starts sending. It fills in a route
   * edit's `version` or `after`, and throws a Refusal when the rules or the storage say no.
   */
  save(changes: NewChange[], options?: SaveOptions): Promise<void>;
  /** Never rejects: the queue store tells how it went. */
  syncNow(): Promise<void>;
  /** What the device says of its network. Replies, and their absence, say the rest. */
  networkChanged(connected: boolean): void;
  discardRefused(changeId: string): Promise<void>;
  discardUnreadable(): Promise<void>;
  /** Each brings an advocate's earlier records into the work store. */
  loadYear(year: string): Promise<void>;
  loadAssignments(ids: string[]): Promise<void>;
  markOpened(assignmentId: string): void;
  /** A coordinator's last listed assignments, kept for offline reading in place of the last lot. */
  keepListed(assignments: AssignmentDetail[]): void;
  keepOpened(assignment: AssignmentDetail): void;
  /** Where the API is and a fresh bearer token, for a library that makes its own requests. */
  authorization(): Promise<{ apiUrl: string; accessToken: string }>;
}
