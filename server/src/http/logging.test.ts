import { once } from 'node:events';
import { get } from 'node:http';
import { PassThrough } from 'node:stream';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { loggerFor } from './logging';

/** Serves one handler, and gathers the lines above the level of information. */
async function serve(handler) {
  const lines = [];
  const write = (line) => JSON.parse(line).level > 30 && lines.push(line);
  const server = Fastify({ logger: loggerFor({ write }), forceCloseConnections: true });
  await server.register(compress);
  server.get('/', handler);
  onTestFinished(() => server.close());
  return { server, lines, url: await server.listen({ host: '127.0.0.1', port: 0 }) };
}

async function logOfDownload(interrupt) {
  const file = new PassThrough();
  file.write('row\n'.repeat(10_000));
  const closed = new Promise((resolve) => file.on('close', resolve));
  const { server, lines, url } = await serve((_, reply) => reply.type('text/csv').send(file));
  const [download] = await once(get(url, { headers: { 'accept-encoding': 'gzip' } }), 'response');
  interrupt({ file, download });
  await closed;
  await server.close();
  return lines.join('');
}

test('a download that breaks is a fault, and one that is cancelled is not', async () => {
  const broken = await logOfDownload(({ file }) => file.destroy(new RangeError('Secretname')));
  expect(broken).toContain('"type":"RangeError"');
  expect(broken).not.toContain('Secretname');
  expect(await logOfDownload(({ download }) => download.destroy())).toBe('');
});

test('a warning from the framework does not quote the search text', async () => {
  const { lines, url } = await serve((_, reply) => void reply.send('once').send('twice'));
  await fetch(`${url}/?q=Secretname`);
  expect(lines).not.toEqual([]);
  expect(lines.join('')).not.toContain('Secretname');
});
