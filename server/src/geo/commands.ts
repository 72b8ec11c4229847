import { stat } from 'node:fs/promises';
import { countOf, field, validate } from '@porchlight/domain';
import Joi from 'joi';
import type { Context } from '../context';
import type { AdminCommand } from '../feature';
import type { ImportResult, OnProgress } from './importing';

type Importer = (
  context: Context,
  districtId: string,
  file: string,
  onProgress: OnProgress,
) => Promise<ImportResult>;

const optionsSchema = Joi.object<{ district: string }>({
  district: field.id().required().label('--district'),
});

/** The importers load on demand, so that a server never carries their libraries. */
function importCommand(
  name: string,
  fileKind: string,
  load: () => Promise<Importer>,
): AdminCommand {
  const usage = `--district ID ${fileKind}`;
  return {
    name,
    usage,
    options: { district: { type: 'string' } },
    takesFile: true,
    async run(context, options, [file, ...others]) {
      const { district } = validate(optionsSchema, options);
      if (!file || others.length > 0) throw new Error(`Give one file: ${name} ${usage}`);
      const found = await stat(file).catch(() => null);
      if (!found?.isFile()) throw new Error(`There is no file at ${file}.`);

      const result = await (
        await load()
      )(context, district, file, (step) => console.error(`${step}…`));
      const { studentsWithPin, students } = result;
      console.error(
        `${studentsWithPin.toLocaleString('en-US')} of ${countOf(students, 'student')} now have a pin.`,
      );
      return result;
    },
  };
}

export const commands = [
  importCommand('import-map', 'FILE.osm.pbf', async () => (await import('./importMap')).importMap),
  importCommand(
    'import-addresses',
    'FILE.csv',
    async () => (await import('./importAddresses')).importAddresses,
  ),
];
