import type { Instant } from '../common';

export const ROLE_LABELS = { advocate: 'Advocate', coordinator: 'Coordinator' };
export type Role = keyof typeof ROLE_LABELS;

export interface District {
  id: string;
  name: string;
  timeZone: string;
  /** Every academic year and school that its records name, for the pickers. */
  years: string[];
  schools: string[];
}

export interface User {
  id: string;
  districtId: string;
  email: string;
  name: string;
  role: Role;
  active: boolean;
  createdAt: Instant;
}

/** Who is acting, and when. Rules take this in place of reading a clock. */
export interface Acting {
  user: User;
  now: Instant;
  timeZone: string;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface SignInRequest extends Credentials {
  /** A browser asks for the refresh token as an HttpOnly cookie. */
  cookie?: boolean;
}

export interface RefreshRequest {
  refreshToken?: string;
  /** The user that the caller expects, so that an old tab cannot become the next user. */
  userId?: string;
}

export interface SessionTokens {
  accessToken: string;
  refreshToken?: string;
  user: User;
}

/** Resets a password, or accepts an invitation. */
export interface ResetConfirmation extends Credentials {
  code: string;
}

export interface PasswordChange {
  currentPassword: string;
  password: string;
}

/** A session, as its owner sees it. */
export interface SignedInDevice {
  id: string;
  name: string;
  signedInAt: Instant;
  lastActiveAt: Instant;
  current: boolean;
}

export type Invitation = Pick<User, 'email' | 'name' | 'role'> & { id?: string };

export type UserEdit = Partial<Pick<User, 'active' | 'role' | 'name'>>;

export interface OpenCounts {
  openCount: number;
  overdueCount: number;
  /** Completed assignments with a follow-up outstanding. */
  followUpCount: number;
}

export interface TeamMember extends User, OpenCounts {
  /** They have not yet chosen a password. */
  invited: boolean;
  lastSyncAt: Instant | null;
}
