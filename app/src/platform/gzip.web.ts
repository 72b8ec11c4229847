import type { Gzip } from './device.types';

const through = (stream: GenericTransformStream, input: BodyInit) =>
  new Response(new Response(input).body?.pipeThrough(stream));

export const gzip: Gzip = {
  pack: async (text) =>
    new Uint8Array(await through(new CompressionStream('gzip'), text).arrayBuffer()),
  unpack: (bytes) => through(new DecompressionStream('gzip'), bytes.slice()).text(),
};
