import type { Gzip } from './device.types';

// A Blob or a Response as the source would hand the bytes over in several tasks.
function through(stream: GenericTransformStream, bytes: Uint8Array) {
  const source = new ReadableStream({
    start(controller) {
      controller.enqueue(bytes);
      controller.close();
    },
  });
  return new Response(source.pipeThrough(stream));
}

export const gzip: Gzip = {
  async pack(text) {
    const packed = through(new CompressionStream('gzip'), new TextEncoder().encode(text));
    return new Uint8Array(await packed.arrayBuffer());
  },
  unpack: (bytes) => through(new DecompressionStream('gzip'), bytes).text(),
};
