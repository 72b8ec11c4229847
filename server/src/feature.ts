import type { ParseArgsConfig } from 'node:util';
import type { Context } from './context';
import type { Endpoint } from './http/endpoint';
import type { SettingName } from './settings';

/** Work that every server process repeats. It must be safe for several to run it at once. */
export interface Job {
  name: string;
  everyMs: number;
  run: (context: Context) => Promise<unknown>;
}

export interface AdminCommand {
  name: string;
  usage: string;
  options: ParseArgsConfig['options'];
  takesFile?: boolean;
  /** The settings that it needs with these options, besides the database's. */
  needs?: (options: Record<string, unknown>) => SettingName[];
  /** Its result is printed as JSON. Progress goes to standard error. */
  run: (context: Context, options: Record<string, unknown>, files: string[]) => Promise<unknown>;
}

export interface Feature {
  endpoints?: Endpoint[];
  jobs?: Job[];
  commands?: AdminCommand[];
}
