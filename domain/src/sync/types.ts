import type { District, User } from '../accounts';
import type { AssignmentDetail } from '../assignments';
import type { AttemptInput, RevisionInput } from '../attempts';
import type { ErrorBody, Instant } from '../common';
import type { Point } from '../geo';
import type { Route, RouteDetails, RouteInput, RouteState, StopInput, StopUpdate } from '../routes';

export const MAX_BATCH_LENGTH = 200;

/** What an edit was made on: a version, or the device's own previous change to that route. */
export interface Basis {
  version?: number;
  after?: string;
}

interface OnAssignment {
  assignmentId: string;
}

interface OnRoute {
  routeId: string;
}

/** Everything that can be done without signal. What a change creates takes its id by default. */
export interface ChangePayloads {
  attempt: OnAssignment & AttemptInput;
  revision: OnAssignment & RevisionInput & { attemptId: string };
  /** `address` is the one that the advocate stood at; with `routeId` it can be a stop's own. */
  pin: OnAssignment & Point & Partial<OnRoute> & { address: string };
  proposal: OnAssignment & { studentId?: string; address?: string; guardianPhone?: string };
  route: RouteInput;
  routeDetails: OnRoute & Basis & Partial<RouteDetails>;
  routeState: OnRoute & { state: RouteState; at?: Instant };
  routeDeletion: OnRoute;
  stopList: OnRoute & Basis & { stops: StopInput[] };
  addedStops: OnRoute & Basis & { stops: StopInput[] };
  stop: OnRoute & OnAssignment & StopUpdate;
}

export type ChangeEntity = keyof ChangePayloads;

export type NewChange<Entity extends ChangeEntity = ChangeEntity> = {
  [E in Entity]: { entity: E; payload: ChangePayloads[E] };
}[Entity];

export type Change<Entity extends ChangeEntity = ChangeEntity> = NewChange<Entity> & { id: string };

export type PendingChange = Change & { createdAt: Instant; tries: number };

export interface ChangeResult {
  id: string;
  status: number;
  error?: ErrorBody;
}

export interface FeedRequest {
  /** Empty or absent the first time. */
  since?: string;
  /**
   * False is for a device that reads records page by page. It is told only of removals, and of the
   * assignments that its own batch names.
   */
  records?: boolean;
  /** Keeps to one academic year, for a device that had no room to store it. */
  year?: string;
}

export interface FeedPage {
  cursor: string;
  more: boolean;
  /** The cursor is from a history that the server no longer has; this is a first page again. */
  reset: boolean;
  assignments: AssignmentDetail[];
  routes: Route[];
  removed: { assignments: string[]; routes: string[] };
  /** Those of the removed assignments whose student was erased. */
  erased?: string[];
  user: User;
  /** Sent first, and then whenever it changes. */
  district?: District;
}

export interface BatchRequest extends FeedRequest {
  /** Each is checked by itself, so that a bad one cannot hold up the rest. */
  changes: { id: string; entity: string; payload: unknown }[];
  /** The device's clock as it sent this. */
  sentAt?: Instant;
  /** Apply nothing if the feed must start again: the device may first have lost work to resend. */
  unlessReset?: boolean;
}

/** It carries the feed's next page when the request had `since`. */
export type BatchReply = { results: ChangeResult[] } & Partial<FeedPage>;
