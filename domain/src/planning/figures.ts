// Metres and seconds are stored; miles and minutes are shown, rounded so that the parts add up.
import { METERS_PER_MILE } from '../geo';
import type { Route } from '../routes';
import type { Door } from './doors';

export interface Drive {
  miles: number;
  minutes: number;
  approximate: boolean;
}

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** Whole units for each amount that add up to their rounded total, by largest remainder. */
function apportion(amounts: number[], unit: number): number[] {
  const floors = amounts.map((amount) => Math.floor(amount / unit));
  const roundedUp = amounts
    .map((amount, index) => ({ index, remainder: (amount / unit) % 1 }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, Math.round(sum(amounts) / unit) - sum(floors))
    .map(({ index }) => index);
  return floors.map((floor, index) => floor + Number(roundedUp.includes(index)));
}

const METERS_PER_TENTH = METERS_PER_MILE / 10;

export const toMiles = (meters: number) => Math.round(meters / METERS_PER_TENTH) / 10;

export const legsInMiles = (meters: number[]) =>
  apportion(meters, METERS_PER_TENTH).map((tenths) => tenths / 10);

export const sumMiles = (parts: { miles: number }[]) =>
  Math.round(sum(parts.map(({ miles }) => miles * 10))) / 10;

export function totalDrive({ stops, totalMeters, totalSeconds }: Route): Drive {
  return {
    miles: toMiles(totalMeters),
    minutes: Math.round(totalSeconds / 60),
    approximate: stops.some(({ approximate }) => approximate),
  };
}

/** Given all of a route's doors, their drives add up to its `totalDrive`. */
export function withDrives(doors: Door[]): { door: Door; drive: Drive }[] {
  const miles = legsInMiles(doors.map((door) => sum(door.map(({ legMeters }) => legMeters))));
  const seconds = doors.map((door) => sum(door.map(({ legSeconds }) => legSeconds)));
  const minutes = apportion(seconds, 60);
  return doors.map((door, index) => {
    const approximate = door.some((stop) => stop.approximate);
    return { door, drive: { miles: miles[index] ?? 0, minutes: minutes[index] ?? 0, approximate } };
  });
}

export function formatMiles({ miles, approximate }: { miles: number; approximate?: boolean }) {
  return `${approximate ? 'approx. ' : ''}${miles.toFixed(1)} mi`;
}

function formatMinutes(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export const formatDrive = (drive: Drive) =>
  `${formatMiles(drive)} · ${formatMinutes(drive.minutes)}`;
