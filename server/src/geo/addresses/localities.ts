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
const NEXT_DOOR_CELLS = 1;
const STRAY_CELLS = 2;

export const cellOf = ({ lat, lng }: Point) =>
  Math.floor((lat + 90) * CELLS_PER_DEGREE) * CELLS_PER_ROW +
  Math.floor((lng + 180) * CELLS_PER_DEGREE);

export interface Locality {
  city: string;
  state: string;
  zip: string;
}

class NameGrid {
  /** In how many cells each name was seen. */
  readonly cellCounts = new Map<string, number>();
  private readonly cells = new Map<number, string[]>();

  add(sightings: Sightings): void {
    for (const [name, cells] of sightings) {
      this.cellCounts.set(name, cells.length + (this.cellCounts.get(name) ?? 0));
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
  private readonly counties = new NameGrid();
  /** The first three digits of each ZIP code, which name a region. */
  private readonly zipRegions = new Set<string>();
  private readonly towns = new Set<string>();
  private readonly neighbourhoods = new Set<string>();
  private readonly states = new Set<string>();

  add({ cities, zips, counties, towns, neighbourhoods, states }: GeoNames): void {
    this.cities.add(cities);
    this.zips.add(zips);
    this.counties.add(counties);
    zips.forEach(([zip]) => this.zipRegions.add(zip.slice(0, 3)));
    towns.forEach((town) => this.towns.add(town));
    neighbourhoods.forEach((name) => this.neighbourhoods.add(name));
    states.forEach((state) => this.states.add(state));
  }

  hasCity(name: string): boolean {
    return this.cities.cellCounts.has(name);
  }

  /** The city of the map that this names, perhaps misspelled. */
  cityMeantBy(typed: string): string | undefined {
    if (this.hasCity(typed)) return typed;
    const [meant, rival] = [...this.cities.cellCounts.keys()].filter(
      (name) => typingErrors(typed, name) <= 1,
    );
    return rival ? undefined : meant;
  }

  /** Whether the point lies where the address says: by its ZIP code, or else by its city. */
  holds({ city, state, zip }: Locality, point: AddressPointRow): boolean {
    if (zip && point.zip) return zip === point.zip;
    if (state && this.states.size > 0 && !this.states.has(state)) return false;
    if (zip) {
      const nearby = this.zips.around(point, NEXT_DOOR_CELLS);
      if (nearby.has(zip)) return !city || !point.city || city === point.city;
      if (this.zipRegions.size > 0 && !this.zipRegions.has(zip.slice(0, 3))) return false;
      if (!city) return this.zips.cellCounts.size === 0;
    }
    return !city || this.isInCity(city, point);
  }

  private isInCity(city: string, point: AddressPointRow): boolean {
    if (point.city) return city === point.city;
    if (this.cities.cellCounts.size === 0) return true;
    const nearby = this.cities.around(point, CITY_REACH_CELLS);
    const towns = [...nearby].filter(([name]) => this.towns.has(name));
    if (this.towns.has(city)) {
      // Neighbourhoods overlap, but a house belongs to the town that is nearest, if one is near.
      if (towns.length === 0) return this.cities.around(point, COUNTRY_REACH_CELLS).has(city);
      const distance = nearby.get(city) ?? Infinity;
      return towns.every(([, away]) => away >= distance);
    }
    // Where there are no towns, people write the county: Queens, or Arlington.
    if (towns.length === 0 && this.counties.around(point, NEXT_DOOR_CELLS).has(city)) return true;
    const trusted = [...nearby.keys()].filter((name) => !this.isStray(name));
    return trusted.length > 0 ? trusted.includes(city) : nearby.has(city);
  }

  /** A city that only an address or two name may be a mapper's mistake. */
  private isStray(city: string): boolean {
    const isMarked = this.towns.has(city) || this.neighbourhoods.has(city);
    return !isMarked && (this.cities.cellCounts.get(city) ?? 0) <= STRAY_CELLS;
  }
}
