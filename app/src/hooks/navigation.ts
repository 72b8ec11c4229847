// Every page and what it is opened with. Parameters end up in URLs, so they hold no names or notes.
import type { AssignmentFilters, AssignmentSort, AssignmentType } from '@porchlight/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';

export interface AssignmentsParams extends Omit<AssignmentFilters, 'q' | 'type'> {
  type?: AssignmentType | 'all';
  sort?: AssignmentSort;
  descending?: boolean;
  /** The assignment shown beside the table. */
  selected?: string;
}

/** Filters as a query string has them. */
export type LooseParams = Record<string, string | undefined> | undefined;

export type TabParams = {
  Assignments: AssignmentsParams | undefined;
  Students: LooseParams;
  Routes: undefined;
  Team: undefined;
  Overview: LooseParams;
  Profile: undefined;
};

export type StackParams = {
  SignIn: undefined;
  ResetPassword: LooseParams;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Assignment: { id: string };
  /** `followUpOf` is the assignment whose outstanding follow-up this carries on. */
  NewAssignment: { studentId?: string; followUpOf?: string; dueDate?: string } | undefined;
  EditAssignment: { id: string };
  /** `refusedId` re-enters that refused change. */
  Outcome: {
    id: string;
    routeId?: string;
    arrivedAt?: string;
    refusedId?: string;
    byPhone?: boolean;
  };
  CorrectAttempt: { id: string; attemptId: string };
  Route: { id: string };
  RouteImport: { id: string };
  Mileage: LooseParams;
  Student: { id: string };
  NewStudent: undefined;
  EditStudent: { id: string };
  RosterImport: undefined;
  BulkAssign: undefined;
  NeedsAttention: undefined;
  PendingChanges: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  MyFigures: LooseParams;
  Records: LooseParams;
  AuditLog: LooseParams;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
