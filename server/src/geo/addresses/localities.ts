// Many address points name no city or ZIP code. Then their surroundings have to vouch for the one
// that was typed, or "100 Main St" would be pinned in the wrong town.
import type { Point } from '@porchlight/domain';
import type { AddressPointRow, GeoNames, Sightings } from '../rows';
import { typingErrors } from './words';

/** A cell is about a kilometre across. */
const CELLS_PER_DEGREE = 100;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
const CITY_REACH_CELLS = 6;
/** How far into open country a town's addresses go. */
const COUNTRY_REACH_CELLS = 25;
const ZIP_REACH_CELLS = 1;

export const cellOf = ({ lat, lng }: Point) =>
  Math.floor((lat + 90) * CELLS_PER_DEGREE) * CELLS_PER_ROW +
  Math.floor((lng + 180) * CELLS_PER_DEGREE);

export interface Locality {
  city: string;
  state: string;
  zip: string;
}

class NameGrid {
  readonly names = new Set<string>();
  private readonly cells = new Map<number, string[]>();

  add(sightings: Sightings): void {
    for (const [name, cells] of sightings) {
      this.names.add(name);
      for (const cell of cells) this.cells.set(cell, [name, ...(this.cells.get(cell) ?? [])]);
    }
  }

  /** The names seen within reach, each with how many cells away it is. */
  around(point: Point, reach: number): Map<string, number> {
    const middle = cellOf(point);
    const seen = new Map<string, number>();
    for (let north = -reach; north <= reach; north++) {
      for (let east = -reach; east <= reach; east++) {
        for (const name of this.cells.get(middle + north * CELLS_PER_ROW + east) ?? []) {
          seen.set(name, Math.min(Math.hypot(north, east), seen.get(name) ?? Infinity));
        }
      }
    }
    return seen;
  }
}

export class Localities {
  private readonly cities = new NameGrid();
  private readonly zips = new NameGrid();
  /** The first three digits of each ZIP code, which name a region. */
  private readonly zipRegions = new Set<string>();
  private readonly towns = new Set<string>();
  private readonly states = new Set<string>();

  add({ cities, zips, towns, states }: GeoNames): void {
    this.cities.add(cities);
    this.zips.add(zips);
    zips.forEach(([zip]) => this.zipRegions.add(zip.slice(0, 3)));
    towns.forEach((town) => this.towns.add(town));
    states.forEach((state) => this.states.add(state));
  }

  hasCity(name: string): boolean {
    return this.cities.names.has(name);
  }

  /** The city of the map that this names, perhaps misspelled. */
  cityMeantBy(typed: string): string | undefined {
    if (this.hasCity(typed)) return typed;
    const [meant, rival] = [...this.cities.names].filter((name) => typingErrors(typed, name) <= 1);
    return rival ? undefined : meant;
  }

  /** Whether the point lies where the address says: by its ZIP code, or else by its city. */
  holds({ city, state, zip }: Locality, point: AddressPointRow): boolean {
    if (zip && point.zip) return zip === point.zip;
    if (state && this.states.size > 0 && !this.states.has(state)) return false;
    if (zip) {
      const nearby = this.zips.around(point, ZIP_REACH_CELLS);
      if (nearby.has(zip)) return !city || !point.city || city === point.city;
      if (this.zipRegions.size > 0 && !this.zipRegions.has(zip.slice(0, 3))) return false;
      if (!city) return this.zips.names.size === 0;
    }
    return !city || this.isInCity(city, point);
  }

  private isInCity(city: string, point: AddressPointRow): boolean {
    if (point.city) return city === point.city;
    const nearby = this.cities.around(point, CITY_REACH_CELLS);
    // Neighbourhoods overlap, but a house belongs to the town that is nearest, if one is near.
    if (!this.towns.has(city)) return nearby.has(city) || this.cities.names.size === 0;
    const towns = [...nearby].filter(([name]) => this.towns.has(name));
    if (towns.length === 0) return this.cities.around(point, COUNTRY_REACH_CELLS).has(city);
    const distance = nearby.get(city) ?? Infinity;
    return towns.every(([, away]) => away >= distance);
  }
}
