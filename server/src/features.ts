import { assignments } from './assignments';
import { auth } from './auth';
import { browsing } from './browsing';
import { districts } from './districts';
import { geo } from './geo';
import { mail } from './mail';
import { reports } from './reports';
import { review } from './review';
import { roster } from './roster';
import { routes } from './routes';
import { status } from './status';
import { students } from './students';
import { sync } from './sync';
import { team } from './team';
import { writing } from './writing';
import type { Feature } from './feature';

const features: Feature[] = [
  assignments,
  auth,
  browsing,
  districts,
  geo,
  mail,
  reports,
  review,
  roster,
  routes,
  status,
  students,
  sync,
  team,
  writing,
];

export const endpoints = features.flatMap((feature) => feature.endpoints ?? []);
export const jobs = features.flatMap((feature) => feature.jobs ?? []);
export const commands = features.flatMap((feature) => feature.commands ?? []);
