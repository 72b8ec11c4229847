// OpenStreetMap's two file formats, read as one stream of elements.
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { SaxesParser } from 'saxes';

export type Tags = Partial<Record<string, string>>;

export interface Member {
  type: string;
  ref: number;
  role: string;
}

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: Member[] }
);

export interface Extract {
  file: string;
  format: 'osm.pbf' | 'osm';
}

/** An import holds the whole extract in memory. */
const MAX_MEGABYTES = { 'osm.pbf': 60, osm: 600 };

export async function identifyExtract(file: string): Promise<Extract> {
  const start = await text(createReadStream(file, { end: 2047 }));
  const format = start.includes('OSMHeader') ? 'osm.pbf' : /<osm[\s>]/.test(start) && 'osm';
  if (!format) {
    throw new Error(
      `${file} is not an OpenStreetMap extract. Give an .osm.pbf or .osm file, unpacked if it came as .zip, .gz or .bz2.`,
    );
  }
  if ((await stat(file)).size > MAX_MEGABYTES[format] * 1e6) {
    throw new Error(
      `${file} is over the limit of ${MAX_MEGABYTES[format]} MB for an .${format} file. Cut it down to the district and its surroundings.`,
    );
  }
  return { file, format };
}

function reporting(done: TransformCallback, step: () => void) {
  try {
    step();
  } catch (error) {
    done(error as Error);
  }
}

/** The parser throws on damage where a stream should report it, which would end the process. */
class PbfParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback) {
    reporting(done, () => super._transform(chunk, encoding, done));
  }

  override _flush(done: TransformCallback) {
    reporting(done, () => super._flush(done));
  }
}

type OnElement = (element: OsmElement) => void;

function readPbf(file: string, keys: string[], onElement: OnElement) {
  const withTags = { node: keys, way: keys, relation: keys };
  const parser = new PbfParser({ withTags }, { readableHighWaterMark: 1 });
  return pipeline(createReadStream(file), parser, async (batches: AsyncIterable<OsmElement[]>) => {
    for await (const batch of batches) batch.forEach(onElement);
  });
}

async function readXml(file: string, keys: string[], onElement: OnElement) {
  const parser = new SaxesParser();
  const wanted = new Set(keys);
  let element: OsmElement | undefined;
  parser.on('opentag', ({ name, attributes }) => {
    const { k = '', v = '', type = '', role = '', ref, lat, lon } = attributes;
    const id = Number(attributes.id);
    if (name === 'node') element = { type: name, id, lat: Number(lat), lon: Number(lon) };
    else if (name === 'way') element = { type: name, id, refs: [] };
    else if (name === 'relation') element = { type: name, id, members: [] };
    else if (name === 'nd' && element?.type === 'way') element.refs.push(Number(ref));
    else if (name === 'member' && element?.type === 'relation') {
      element.members.push({ type, ref: Number(ref), role });
    } else if (name === 'tag' && element && wanted.has(k)) {
      // A copy, since a slice of the file's text would keep all of that in memory.
      (element.tags ??= {})[k] = Buffer.from(v).toString();
    }
  });
  parser.on('closetag', ({ name }) => name === element?.type && onElement(element));
  for await (const chunk of createReadStream(file, 'utf8')) parser.write(chunk);
  parser.close();
}

/** Calls back with each element, which holds only the tags that have these keys. */
export async function readElements(
  { file, format }: Extract,
  keys: string[],
  onElement: OnElement,
) {
  try {
    await (format === 'osm' ? readXml : readPbf)(file, keys, onElement);
  } catch (cause) {
    throw new Error(`${file} is damaged or incomplete. Download it again. (${String(cause)})`, {
      cause,
    });
  }
}
