import type { Api } from '../api/types';
import { assignmentService } from './assignmentService';
import { accountService } from './accountService';
import { geoService } from './geoService';
import { reportService } from './reportService';
import { reviewService } from './reviewService';
import { rosterService } from './rosterService';
import { routeService } from './routeService';
import { studentService } from './studentService';
import { syncService } from './syncService';
import { teamService } from './teamService';

export const createServices = (api: Api) => ({
  assignments: assignmentService(api),
  account: accountService(api),
  geo: geoService(api),
  reports: reportService(api),
  review: reviewService(api),
  roster: rosterService(api),
  routes: routeService(api),
  students: studentService(api),
  sync: syncService(api),
  team: teamService(api),
});

export type Services = ReturnType<typeof createServices>;
