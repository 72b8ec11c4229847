import type { AssignmentDetail, AssignmentStatus } from '../assignments';
import type { Page } from '../common';

export type StatusCounts = Record<AssignmentStatus, number>;

export interface AssignmentPage extends Page<AssignmentDetail> {
  /** Under every filter but `status`. */
  counts: StatusCounts;
}
