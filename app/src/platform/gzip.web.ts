import type { Gzip } from './device.types';

// A Blob or a Response as the source would hand the bytes over in several tasks.
async function through(stream: GenericTransformStream, bytes: Uint8Array) {
  const source = new ReadableStream({
    start(controller) {
      controller.enqueue(bytes);
      controller.close();
    },
  });
  return new Uint8Array(await new Response(source.pipeThrough(stream)).arrayBuffer());
}

export const gzip: Gzip = {
  pack: (text) => through(new CompressionStream('gzip'), new TextEncoder().encode(text)),
  // A Response's own `text` decodes piece by piece, which takes three times as long.
  unpack: async (bytes) =>
    new TextDecoder().decode(await through(new DecompressionStream('gzip'), bytes)),
};
