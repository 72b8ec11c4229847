import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import polyline from '@mapbox/polyline';
import { ok, type TestDistrict } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { routerPids } from '@porchlight/dev/testing/routers';
import { townAddresses, writeTown } from '@porchlight/dev/town/index';
import { haversineMeters, straightLeg } from '@porchlight/domain';
import { beforeAll, expect, test, vi } from 'vitest';
import { importMap } from '../importMap';

const HOUSES = townAddresses();
const house = (start) => HOUSES.find(({ address }) => address.startsWith(start));
const WEST_BANK = house('1272 Market Street');
const EAST_BANK = house('1428 Market Street');
const NEIGHBOR = house('1128 Market Street');
const OFF_THE_MAP = { lat: WEST_BANK.lat + 0.1, lng: WEST_BANK.lng };
const PATIENTLY = { timeout: 40_000, interval: 200 };

onBothStores('roads', (server) => {
  let district: TestDistrict;
  beforeAll(async () => {
    district = await server.addDistrict();
    await importMap(server.context, district.id, await writeTown(server.context.settings.dataDir));
  });

  const legs = async (...points) =>
    (await ok(district.advocate.post('/geo/legs', { points }))).legs;
  const matrix = (...points) => ok(district.advocate.post('/geo/matrix', { points }));
  async function stored({ id }) {
    await server.context.geo.settle();
    return ok(district.advocate.get(`/routes/${id}`));
  }
  async function routeThrough(...students) {
    const visits = await Promise.all(students.map((student) => district.assign({ student })));
    return { visits, route: await stored(await district.addRoute(visits, { started: true })) };
  }
  async function movePin({ studentId }, { lat, lng }) {
    const { version } = await ok(district.coordinator.get(`/students/${studentId}`));
    await ok(district.coordinator.patch(`/students/${studentId}`, { version, lat, lng }));
  }

  test('a one-way street is driven one way', async () => {
    const [west, east] = [house('228 Juniper Drive'), house('472 Juniper Drive')];
    const [along, against] = await legs(west, east, west);
    expect(along.meters).toBeLessThan(haversineMeters(west, east) + 20);
    expect(against.meters).toBeGreaterThan(along.meters + 400);
    const { meters } = await matrix(west, east);
    expect(meters[0][1]).toBeCloseTo(along.meters, -1);
    expect(meters[1][0]).toBeGreaterThan(along.meters + 400);
  });

  test('the river is crossed by a bridge, and the line follows the streets', async () => {
    const [leg] = await legs(WEST_BANK, EAST_BANK);
    expect(leg.approximate).toBe(false);
    expect(leg.meters).toBeGreaterThan(5 * haversineMeters(WEST_BANK, EAST_BANK));
    expect(leg.seconds).toBeGreaterThan(100);
    const line = polyline.decode(leg.polyline, 6).map(([lat, lng]) => ({ lat, lng }));
    const length = line
      .slice(1)
      .reduce((sum, to, index) => sum + haversineMeters(line[index], to), 0);
    expect(length).toBeCloseTo(leg.meters, -2);
    expect(haversineMeters(line.at(-1), EAST_BANK)).toBeLessThan(30);
  });

  test('a point off the map makes only its own legs straight lines', async () => {
    const found = await legs(NEIGHBOR, WEST_BANK, OFF_THE_MAP, EAST_BANK, EAST_BANK);
    expect(found.map(({ approximate }) => approximate)).toEqual([false, true, true, false]);
    expect(found[1]).toEqual(straightLeg(WEST_BANK, OFF_THE_MAP));
    expect(found[3].meters).toBe(0);

    const table = await matrix(WEST_BANK, OFF_THE_MAP, EAST_BANK);
    expect(table.approximate).toBe(true);
    expect(table.meters[0]).toEqual([
      0,
      found[1].meters,
      (await matrix(WEST_BANK, EAST_BANK)).meters[0][1],
    ]);
  });

  test('so does a point at the pole', async () => {
    const found = await legs(NEIGHBOR, WEST_BANK, { lat: 90, lng: 180 });
    expect(found.map(({ approximate }) => approximate)).toEqual([false, true]);
  });

  test('a full table is all roads, and a longer list is refused', async () => {
    const points = Array.from({ length: 51 }, (_, index) => HOUSES[index * 71]);
    const { meters, approximate } = await matrix(...points);
    expect(approximate).toBe(false);
    expect(meters.flat().filter((distance) => distance > 0)).toHaveLength(51 * 50);
    expect(await matrix()).toEqual({ meters: [], approximate: false });
    expect(
      (await district.advocate.post('/geo/matrix', { points: [...points, ...points] })).status,
    ).toBe(422);
  });

  test('another district gets none of this map', async () => {
    const { advocate } = await server.addDistrict();
    const reply = await ok(advocate.post('/geo/legs', { points: [WEST_BANK, EAST_BANK] }));
    expect(reply.legs).toEqual([straightLeg(WEST_BANK, EAST_BANK)]);
    expect(await ok(advocate.post('/geo/geocode', WEST_BANK))).toEqual({ location: null });
  });

  test('stored legs follow a moved pin, until the route is completed', async () => {
    const { visits, route } = await routeThrough(
      { address: WEST_BANK.address },
      { address: NEIGHBOR.address },
    );
    expect(route.totalMeters).toBe((await legs(WEST_BANK, NEIGHBOR))[0].meters);

    await movePin(visits[1], EAST_BANK);
    const [overTheBridge] = await legs(WEST_BANK, EAST_BANK);
    expect(await stored(route)).toMatchObject({
      totalMeters: overTheBridge.meters,
      version: route.version,
    });

    for (const { id } of visits)
      await ok(district.advocate.patch(`/routes/${route.id}/stops/${id}`, { state: 'done' }));
    await ok(district.advocate.patch(`/routes/${route.id}`, { state: 'completed' }));
    const completed = await stored(route);
    await movePin(visits[1], NEIGHBOR);
    expect(await stored(route)).toEqual(completed);
  });

  test('a leg that has no road is not asked about again', async () => {
    const { route } = await routeThrough(NEIGHBOR, WEST_BANK, OFF_THE_MAP);
    expect(route.stops.map(({ approximate }) => approximate)).toEqual([false, false, true]);
    await routeThrough(WEST_BANK, OFF_THE_MAP);
    const { routes } = server.context.store.scoped({ districtId: district.id });
    expect(await routes.count({ awaitsRoads: true })).toBe(0);
  });

  test('while the router is dead legs are straight lines, and then they become roads', async () => {
    const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
    const [road] = await legs(WEST_BANK, EAST_BANK);
    const folder = join(server.context.settings.dataDir, 'maps');
    await rename(folder, `${folder}-away`);
    const [killed] = routerPids(district.id);
    process.kill(killed, 'SIGKILL');

    expect(await legs(WEST_BANK, EAST_BANK)).toEqual([straightLeg(WEST_BANK, EAST_BANK)]);
    const { route } = await routeThrough(WEST_BANK, EAST_BANK);
    expect(route.stops[1].approximate).toBe(true);
    expect(logged).toHaveBeenCalledWith(expect.stringContaining('routing'));

    await rename(`${folder}-away`, folder);
    await expect.poll(async () => (await stored(route)).totalMeters, PATIENTLY).toBe(road.meters);
    expect(routerPids(district.id)).toHaveLength(1);
    logged.mockRestore();
  });
});
