import { randomUUID } from 'node:crypto';
import { contact, ok } from '@porchlight/dev/testing';
import { ACCESS_RULES } from '@porchlight/dev/testing/accessRules';
import { oneOfEverything } from '@porchlight/dev/testing/oneOfEverything';
import { startTestServer } from '@porchlight/dev/testing/testServer';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

/** What a program that knows only the description makes of a body. */
async function verdictOn(payload, schema) {
  const checker = Fastify({ ajv: { customOptions: { strict: false } } });
  checker.post('/', { schema: { body: schema } }, async () => 'valid');
  return (await checker.inject({ method: 'POST', url: '/', payload })).body;
}

test('the description allows the bodies that the server takes', async () => {
  const server = await startTestServer('memory');
  onTestFinished(server.stop);
  const { paths, components } = await ok(server.nobody.get('/openapi.json'));
  const district = await server.addDistrict();
  const it = await oneOfEverything(district, district.advocate, 'Sample');

  for (const { route, callsFor } of ACCESS_RULES) {
    const [method, url] = route.replace(/:(\w+)/g, '{$1}').split(' ');
    const { requestBody } = paths[`/api${url}`][method.toLowerCase()];
    const [[, body]] = callsFor(it, it);
    if (!body) continue;
    expect(await verdictOn(body, requestBody.content['application/json'].schema), route).toBe(
      'valid',
    );
  }
  const { attempt } = components.schemas;
  expect(await verdictOn(contact({ assignmentId: randomUUID() }), attempt)).toBe('valid');
  expect(await verdictOn(contact({ assignmentId: '12' }), attempt)).toContain('assignmentId');
});
