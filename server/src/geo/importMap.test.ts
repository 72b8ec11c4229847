import { readdir, readFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ok, type TestDistrict } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { addressCases, judgePins } from '@porchlight/dev/testing/spellings';
import { townAddresses, townPoints, writeTown } from '@porchlight/dev/town/index';
import { flatten, haversineMeters } from '@porchlight/domain';
import { beforeAll, expect, test, vi } from 'vitest';
import { importAddresses } from './importAddresses';
import { importMap } from './importMap';
import * as graph from './roads/graph';

const HOUSES = townAddresses();
const [HOME, FAR_HOME, GRANDMA] = [HOUSES[0], HOUSES[900], HOUSES[1800]];
const PBF_START = Buffer.from('\0\0\0\x0d\x0a\x09OSMHeader\x18\x10', 'latin1');

onBothStores('importing a map', (server) => {
  let district: TestDistrict;
  let town: string;
  let before;

  const inDataDir = (...path) => join(server.context.settings.dataDir, ...path);
  async function importing(content, importer = importMap) {
    await writeFile(inDataDir('upload'), content);
    return importer(server.context, district.id, inDataDir('upload'));
  }
  const get = (path) => ok(district.advocate.get(path));
  const geocode = async (address) =>
    (await ok(district.advocate.post('/geo/geocode', { address }))).location;
  const firstLeg = async () =>
    (await ok(district.advocate.post('/geo/legs', { points: [HOME, FAR_HOME] }))).legs[0];
  function tilePath({ id }) {
    const { x, y } = flatten(HOME);
    return `/geo/tile?map=${id}&z=14&x=${Math.floor(x * 2 ** 14)}&y=${Math.floor(y * 2 ** 14)}`;
  }

  beforeAll(async () => {
    district = await server.addDistrict();
    town = await readFile(await writeTown(inDataDir()), 'utf8');
    const students = [
      { address: HOME.address },
      { address: '1 Nowhere Road' },
      { ...FAR_HOME, address: HOME.address },
      GRANDMA,
    ];
    const [found, lost, ...placed] = await Promise.all(
      students.map((student) => district.assign({ student })),
    );
    const draft = await district.addRoute([found]);
    await ok(
      district.advocate.post(`/routes/${draft.id}/import`, {
        stops: [{ assignmentId: lost.id, address: GRANDMA.address }],
      }),
    );
    const { id } = await district.addRoute(placed, { started: true });
    for (const visit of placed)
      await ok(district.advocate.patch(`/routes/${id}/stops/${visit.id}`, { state: 'done' }));
    const completed = await ok(district.advocate.patch(`/routes/${id}`, { state: 'completed' }));
    const { cursor } = await get('/sync');
    before = { found, placed, draft, completed, cursor, result: await importing(town) };
  });

  test('it pins the students who had no pin, and leaves placed pins alone', async () => {
    expect(before.result).toEqual({
      addresses: HOUSES.length,
      hasRoads: true,
      students: 4,
      studentsWithPin: 3,
      studentsLocated: 1,
    });
    const { assignments } = await get(`/sync?since=${before.cursor}`);
    expect(assignments.map(({ id }) => id)).toEqual([before.found.id]);
    expect(haversineMeters(assignments[0].student, HOME)).toBeLessThan(1);
    expect((await get(`/assignments/${before.placed[0].id}`)).student.lat).toBe(FAR_HOME.lat);
  });

  test('unfinished routes get pins and roads, and completed ones stay as they were', async () => {
    const { stops } = await get(`/routes/${before.draft.id}`);
    expect(haversineMeters(stops[1], GRANDMA)).toBeLessThan(1);
    expect(stops[1]).toMatchObject({ approximate: false, polyline: expect.any(String) });
    await server.context.geo.addRoadLegs(district.id, [before.completed.id]);
    expect(await get(`/routes/${before.completed.id}`)).toEqual(before.completed);
  });

  test('messy spellings are found, and near misses are not', async () => {
    const cases = addressCases(townPoints(), 150);
    const { missed, wrong } = judgePins(
      cases,
      await server.context.geo.locate(
        district.id,
        cases.map(({ text }) => text),
      ),
    );
    expect(wrong).toEqual([]);
    expect(missed).toEqual([]);
  });

  test('tiles go only to the district’s own staff', async () => {
    const path = tilePath((await get('/geo/map')).map);
    expect(await get(path)).toContain('Alder Street');
    expect((await server.nobody.get(path)).status).toBe(401);
    const { advocate: stranger } = await server.addDistrict();
    expect((await stranger.get(path)).status).toBe(404);
    expect(await ok(stranger.get('/geo/map'))).toEqual({ map: null });
  });

  test.each([
    ['an empty file', () => '', /not an OpenStreetMap extract/],
    ['a roster', () => 'student_id,address\n1,12 Elm St', /not an OpenStreetMap extract/],
    ['XML that was cut short', () => town.slice(0, 100_000), /damaged or incomplete/],
    ['a PBF that was cut short', () => PBF_START, /damaged or incomplete/],
    ['a garbled PBF', () => Buffer.concat([PBF_START, Buffer.alloc(64, 0x1a)]), /damaged/],
    ['a node with no position', () => town.replace(/lon="[^"]+"/, ''), /damaged/],
    ['an extract of open country', () => '<osm><node id="1" lat="1" lon="1"/></osm>', /no roads/],
    [
      'a file with its nodes out of order',
      () => town.replace('<node id="1"', '<node id="999999"'),
      /osmium sort/,
    ],
    [
      'a file with its ways out of order',
      () => town.replace('<way id="1"', '<way id="999999"'),
      /could not be prepared/,
    ],
  ])('%s is refused, and the old map stays', async (_, content, message) => {
    const { map } = await get('/geo/map');
    await expect(importing(content())).rejects.toThrow(message);
    expect(await get('/geo/map')).toEqual({ map });
    expect(await readdir(inDataDir('maps', district.id))).toEqual([map.id]);
    expect(await geocode(HOME.address)).not.toBeNull();
  });

  test('a file over the limit is refused unread', async () => {
    const file = await writeTown(inDataDir('huge'));
    await truncate(file, 601e6);
    await expect(importMap(server.context, district.id, file)).rejects.toThrow(/limit of 600 MB/);
  });

  test('a running server picks up a new map, and imported addresses outlive the old', async () => {
    await importing('lon,lat,number,street\n-120.41,43.61,7,Cricket Court', importAddresses);
    const { map: old } = await get('/geo/map');
    const oldLeg = await firstLeg();
    const faster = town.replaceAll('v="residential"', 'v="primary"');
    await importing(faster.replaceAll('Alder Street', 'Acorn Street'));

    expect(await geocode(HOME.address)).toBeNull();
    expect(await geocode(HOME.address.replace('Alder', 'Acorn'))).not.toBeNull();
    expect(await geocode('7 Cricket Ct')).toEqual({ lat: 43.61, lng: -120.41 });
    const leg = await firstLeg();
    expect(leg.approximate).toBe(false);
    expect(leg.seconds).toBeLessThan(oldLeg.seconds);
    const { map } = await get('/geo/map');
    expect(await get(tilePath(map))).toContain('Acorn Street');
    expect((await district.advocate.get(tilePath(old))).status).toBe(404);
  });

  test('where Valhalla does not run, pins and tiles still work', async () => {
    vi.spyOn(graph, 'buildGraph').mockResolvedValueOnce(false);
    expect(await importing(town)).toMatchObject({ hasRoads: false });
    expect(await geocode(HOME.address)).not.toBeNull();
    expect(await get(tilePath((await get('/geo/map')).map))).toContain('Alder Street');
    expect((await firstLeg()).approximate).toBe(true);
  });
});
