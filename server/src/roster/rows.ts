export type RosterRows = unknown;
