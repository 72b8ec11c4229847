import { setImmediate as nextTurn } from 'node:timers/promises';
import { inChunks, unique } from '@porchlight/domain';
import type { Tables } from '../../store/types';
import { Localities } from './localities';
import { StreetIndex } from './streetIndex';

const STREETS_PER_TURN = 1000;

/** Every street and place that a district's imports name. */
export interface Gazetteer {
  streets: StreetIndex;
  hyphenatedStreets: ReadonlySet<string>;
  localities: Localities;
}

export async function loadGazetteer(db: Tables): Promise<Gazetteer> {
  const imports = (await db.geoNames.find({})).map(({ names }) => names);
  const [streets, localities] = [new StreetIndex(), new Localities()];
  for (const names of imports) localities.add(names);
  const streetNames = unique(imports.flatMap((names) => names.streets));
  for (const some of inChunks(streetNames, STREETS_PER_TURN)) {
    some.forEach((name) => streets.add(name));
    await nextTurn();
  }
  const hyphenatedStreets = new Set(imports.flatMap((names) => names.hyphenatedStreets));
  return { streets, hyphenatedStreets, localities };
}
