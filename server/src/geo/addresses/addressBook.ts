import { randomUUID } from 'node:crypto';
import { roundPoint, type AddressPoint, type Point } from '@porchlight/domain';
import type { AddressPointRow, GeoImportRow, GeoNames, Sightings } from '../rows';
import { streetAlone, unitIn, unitKey, zipKey } from './addressParts';
import { cellOf } from './localities';
import { pointKey } from './readings';
import { houseNumberKey, nameKey, stateCode, streetKey, wordsOf } from './words';

type Cells = Map<string, Set<number>>;

function note(cells: Cells, name: string, point: Point) {
  if (name) cells.set(name, (cells.get(name) ?? new Set<number>()).add(cellOf(point)));
}

const numberKey = (written: string) => houseNumberKey(wordsOf(written));

/** The same few cities and house numbers come again and again. */
function remembered(keys: Map<string, string>, written: string, toKey: (text: string) => string) {
  const key = keys.get(written) ?? toKey(written);
  keys.set(written, key);
  return key;
}

const sightings = (cells: Cells): Sightings =>
  Array.from(cells, ([name, seen]) => [name, [...seen]]);

/** Turns one import's addresses into rows, and gathers its names on the way. */
export class AddressBook {
  /** By name as written. `hyphens` is how many more of its numbers have one than do not. */
  private readonly streets = new Map<string, { key: string; hyphens: number }>();
  private readonly cityKeys = new Map<string, string>();
  private readonly numberKeys = new Map<string, string>();
  private readonly cities: Cells = new Map();
  private readonly zips: Cells = new Map();
  private readonly counties: Cells = new Map();
  private readonly towns = new Set<string>();
  private readonly neighbourhoods = new Set<string>();
  private readonly states = new Set<string>();

  constructor(private readonly source: Pick<GeoImportRow, 'districtId' | 'id'>) {}

  noteStreet(name: string) {
    const known = this.streets.get(name);
    if (known) return known;
    const street = { key: streetKey(wordsOf(name)), hyphens: 0 };
    // A copy, since a slice of the file's text would keep all of that in memory.
    this.streets.set(structuredClone(name), street);
    return street;
  }

  noteZip(zip: string, point: Point): void {
    note(this.zips, zipKey(zip), point);
  }

  /** As roads carry it: "Queens, NY". */
  noteCounty(county: string, point: Point): void {
    note(this.counties, remembered(this.cityKeys, county.replace(/,.*/, ''), nameKey), point);
  }

  notePlace(name: string, point: Point, isTown: boolean): void {
    note(this.cities, nameKey(name), point);
    (isTown ? this.towns : this.neighbourhoods).add(nameKey(name));
  }

  /** A row for each number, since a building may have several: "12;14". */
  rowsFor(address: AddressPoint): AddressPointRow[] {
    const { districtId, id: importId } = this.source;
    const street = this.noteStreet(streetAlone(address.street));
    const details = {
      unit: unitKey(address.unit) || unitIn(address.street),
      city: remembered(this.cityKeys, address.city, nameKey),
      zip: zipKey(address.zip),
      ...roundPoint(address),
    };
    note(this.cities, details.city, address);
    note(this.zips, details.zip, address);
    this.states.add(address.state);
    return address.number
      .split(/[;,]/)
      .map((number) => remembered(this.numberKeys, number, numberKey))
      .filter((number) => /[1-9]/.test(number))
      .map((number) => {
        street.hyphens += /-\d+[a-z]?$/.test(number) ? 1 : -1;
        return {
          districtId,
          id: randomUUID(),
          importId,
          key: pointKey(number, street.key),
          ...details,
        };
      });
  }

  get names(): GeoNames {
    return {
      streets: [...this.streets.keys()],
      // One such number alone is more likely a range, such as 12-14.
      hyphenatedStreets: [...this.streets.values()]
        .filter(({ hyphens }) => hyphens > 1)
        .map(({ key }) => key),
      cities: sightings(this.cities),
      zips: sightings(this.zips),
      counties: sightings(this.counties),
      towns: [...this.towns],
      neighbourhoods: [...this.neighbourhoods],
      states: Array.from(this.states, (state) => stateCode(nameKey(state))).filter(Boolean),
    };
  }
}
