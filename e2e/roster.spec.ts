import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { ok } from '@porchlight/dev/testing';
import { sampleRoster, workbook } from '@porchlight/dev/testing/sampleFiles';
import { expectAccessible } from './accessibility';
import { button, expect, input, openTab, shown, signIn, test } from './fixtures';
import { chooseRoster } from './rosterImport';

const EXPORT = [
  'Student_Number\tlastfirst\tGrade_Level\tSchoolID\tTongue\tSSN',
  '11\tTran, Mai\t6\t101\t\t000-00-0001',
  '12\tPeña, José\t0\t101\tSpanish\t000-00-0002',
  '13\tMoss, Noah\t-1\t101\t\t000-00-0003',
].join('\r\n');

const expectCounts = (
  page: Page,
  added: string,
  changed: number,
  unchanged: number,
  problems: number,
) =>
  expect(page.getByRole('main')).toContainText(
    new RegExp(`New${added}\\W*Changed${changed}\\W*Unchanged${unchanged}\\W*Problems${problems}`),
  );

test.beforeEach(async ({ page, district }) => {
  await signIn(page, district.coordinator);
  await openTab(page, 'Students');
  await button(page, 'Import your roster').click();
});

test('a roster is mapped, previewed, imported, and remembered', async ({ page, district }) => {
  await district.addStudent({ studentNumber: '0011', firstName: 'Mai', lastName: 'Tran' });
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.postData() ?? ''));

  await chooseRoster(page, Buffer.from(EXPORT, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await chooseRoster(page, EXPORT);
  await expect(shown(page, '3 rows from PowerSchool')).toBeVisible();
  await input(page, 'School 101').fill('Beacon Middle');
  await button(page, 'Map more columns').click();
  await input(page, 'Home language').selectOption('Tongue');
  await expectAccessible(page);
  await button(page, 'Preview').click();
  await expectCounts(page, '1', 1, 0, 1);
  await expect(shown(page, /^1 student number matched except for leading zeros/)).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, 'Download problems').click();
  expect(await text(await (await download).createReadStream())).toMatch(/line,cause\r\n4,.*pre-K/);
  await button(page, 'Import 2 students').click();
  await button(page, 'Done').click();
  await expect(shown(page, 'José Peña')).toBeVisible();
  expect((await ok(district.coordinator.get('/students'))).items).toMatchObject([
    { studentNumber: '12', school: 'Beacon Middle', homeLanguage: 'Spanish' },
    { studentNumber: '0011', school: 'Beacon Middle', grade: 6, guardianName: 'Pat Example' },
  ]);
  expect(sent.join()).toContain('Spanish');
  expect(sent.join()).not.toMatch(/000-00|SSN/);

  await page.goto('/students/import');
  await chooseRoster(page, EXPORT);
  await expect(input(page, 'School 101')).toHaveValue('Beacon Middle');
  await expect(input(page, 'Home language')).toHaveValue('Tongue');
  await button(page, 'Preview').click();
  await expectCounts(page, '0', 0, 2, 1);
});

test('an import from a workbook carries on after the connection drops', async ({ page }) => {
  let calls = 0;
  await page
    .context()
    .route('**/roster/import', (route) => (++calls === 3 ? route.abort() : route.continue()));
  await chooseRoster(
    page,
    workbook({ Students: sampleRoster(1200, ['9 Oak Ave']) }),
    'roster.xlsx',
  );
  await button(page, 'Preview').click();
  await button(page, 'Import 1,200 students').click();
  await expect(shown(page, 'The import stopped')).toBeVisible();
  await button(page, 'Continue import').click();
  await expect(shown(page, '1,200 students added and 0 updated.')).toBeVisible();
});
