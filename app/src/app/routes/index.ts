import type { PageDefinition } from '../pages';
import { accountPages } from './account';
import { assignmentsPages } from './assignments';
import { attentionPages } from './attention';
import { outcomesPages } from './outcomes';
import { reportsPages } from './reports';
import { routesPages } from './routes';
import { studentsPages } from './students';

export const PAGES = {
  ...accountPages,
  ...assignmentsPages,
  ...attentionPages,
  ...outcomesPages,
  ...reportsPages,
  ...routesPages,
  ...studentsPages,
} as Record<string, PageDefinition>;
