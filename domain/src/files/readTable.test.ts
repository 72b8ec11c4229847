import { workbook, workbookFromXml } from '@porchlight/dev/testing/sampleFiles';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../common';
import { readRosterFile } from '../roster';
import { readReferralFile } from './readReferralFile';
import { readRouteFile } from './readRouteFile';

const SEEDED = { seed: 5, numRuns: 150 };
const HEADER = ['student_id', 'first_name', 'last_name', 'grade', 'school', 'address', 'reason'];

const word = fc.constantFrom(
  'José',
  "O'Neil",
  'Nguyễn',
  '李',
  'a, b',
  'x;y',
  '"Bo" Ray',
  'A & B <c>',
  '😀',
);
const records = fc.uniqueArray(
  fc.tuple(
    fc.stringMatching(/^\d{6}$/),
    word,
    word,
    fc.integer({ min: 0, max: 12 }).map(String),
    word,
    word,
    word,
  ),
  { selector: ([number]) => number, minLength: 1, maxLength: 8 },
);
const flags = (...names) => Object.fromEntries(names.map((name) => [name, fc.boolean()]));
const styles = fc.record({
  separator: fc.constantFrom(',', ';', '\t', '|', 'xlsx'),
  ending: fc.constantFrom('\n', '\r\n', '\r'),
  order: fc.shuffledSubarray([...HEADER.keys()], { minLength: HEADER.length }),
  ...flags(
    'mark',
    'declared',
    'title',
    'gaps',
    'repeats',
    'totals',
    'extras',
    'shouts',
    'quoted',
    'spaced',
    'trailing',
  ),
});

function layOut(rows, style) {
  const header = HEADER.map((name) => (style.shouts ? name.replace('_', ' ').toUpperCase() : name));
  const [top, ...body] = [header, ...rows].map((cells, at) => [
    ...style.order.map((column) => cells[column]),
    ...(style.extras ? [at === 0 ? 'SSN' : '000-00-0000', cells[0]] : []),
  ]);
  return [
    ...(style.title ? [['Students, by school; spring'], ['School', 'Lantern'], []] : []),
    top,
    ...body.flatMap((cells) => [
      cells,
      ...(style.gaps ? [['', '']] : []),
      ...(style.repeats ? [top] : []),
    ]),
    ...(style.totals ? [['Total', String(rows.length)]] : []),
  ];
}

function save(rows, style) {
  const { separator, ending } = style;
  if (separator === 'xlsx') return workbook({ Sheet1: layOut(rows, style) });
  const written = (cell) => {
    const text =
      style.quoted || cell.includes(separator) || cell.includes('"')
        ? `"${cell.replaceAll('"', '""')}"`
        : cell;
    return style.spaced ? ` ${text} ` : text;
  };
  const lines = layOut(rows, style).map(
    (cells) => cells.map(written).join(separator) + (style.trailing ? separator : ''),
  );
  return Buffer.from(
    (style.mark ? '\ufeff' : '') +
      (style.declared ? `sep=${separator}${ending}` : '') +
      lines.join(ending),
  );
}

test('every reader gets back what was saved, however it was saved', () =>
  fc.assert(
    fc.asyncProperty(records, styles, async (rows, style) => {
      const bytes = save(rows, style);
      expect(await readRosterFile(bytes)).toMatchObject({
        students: rows.map(([studentNumber, firstName, lastName, grade, school, address]) => ({
          studentNumber,
          firstName,
          lastName,
          grade: Number(grade),
          school,
          address,
        })),
        problems: [],
      });
      expect(await readReferralFile(bytes)).toMatchObject({
        rows: rows.map((cells) => ({ studentNumber: cells[0], reason: cells[6] })),
        problems: [],
      });
      if (style.separator === 'xlsx') return;
      expect(readRouteFile(bytes)).toMatchObject({
        rows: rows.map((cells) => ({ studentNumber: cells[0], address: cells[5] })),
        problems: [],
      });
    }),
    SEEDED,
  ));

test('a damaged file is read or refused, and never crashes a reader', () =>
  fc.assert(
    fc.asyncProperty(
      records,
      styles,
      fc.nat(),
      fc.uint8Array({ maxLength: 4 }),
      fc.boolean(),
      async (rows, style, place, noise, cut) => {
        const whole = save(rows, style);
        const at = place % whole.length;
        const bytes = Buffer.concat([
          whole.subarray(0, at),
          noise,
          whole.subarray(cut ? whole.length : at + noise.length),
        ]);
        for (const read of [
          readRosterFile,
          readReferralFile,
          async (file) => readRouteFile(file),
        ]) {
          await read(bytes).catch((error) => expect(error).toBeInstanceOf(Refusal));
        }
      },
    ),
    SEEDED,
  ));

test('no letter, line ending or quoted cell is cut where one slice of a file ends', async () => {
  const reason = `Peña said\r\n"no" ${'x'.repeat(50)}`;
  const row = `11,"${reason.replaceAll('"', '""')}"\r\n`;
  for (let shift = 0; shift <= row.length; shift++) {
    const filler = `10,,${'y'.repeat(128 * 1024 - 150 + shift)}\r\n`;
    const { rows } = await readReferralFile(
      Buffer.from(`student_id,reason,other\r\n${filler}${row.repeat(3)}`),
    );
    expect(rows.slice(1)).toEqual(
      [3, 5, 7].map((line) => ({ line, studentNumber: '11', reason: reason.replace('\r\n', ' ') })),
    );
  }
});

test('a quote that never closes costs one row of a long file', async () => {
  const text = `student_id,reason\n10,"oops\n${`11,${'x'.repeat(400)}\n`.repeat(1500)}`;
  const { rows, problems } = await readReferralFile(Buffer.from(text));
  expect(rows.map(({ line }) => line)).toEqual(Array.from({ length: 1500 }, (_, at) => at + 3));
  expect(problems).toMatchObject([{ line: 2 }]);
});

describe('a workbook', () => {
  const text = (value) => `<c t="inlineStr"><is><t>${value}</t></is></c>`;
  const header = `<row>${['student_id', 'due', 'reason'].map(text).join('')}</row>`;
  const styled = {
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="000000"/></numFmts>
      <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };

  test('is read as its cells are shown', async () => {
    const rich =
      '<c t="inlineStr"><is><r><t>Pe&#241;a </t></r><r><t>&#x20BB7;_x000D_</t></r><rPh><t>ヨシ</t></rPh></is></c>';
    const rows = `<row r="5"><c s="1"><v>4512</v></c><c s="2"><f>TODAY()</f><v>46402.5</v></c>${rich}</row>
      <x:row><x:c><x:v>1.23456789012E+11</x:v></x:c></x:row><row><c><v>1234567890123450000</v></c></row>`;
    expect(await readReferralFile(workbookFromXml({ Sheet1: header + rows }, styled))).toEqual({
      rows: [
        { line: 5, studentNumber: '004512', dueDate: '2027-01-15', reason: 'Peña 𠮷' },
        { line: 6, studentNumber: '123456789012' },
      ],
      problems: [{ line: 7, message: expect.stringContaining('lost digits') }],
    });
  });

  test('from an old Mac counts its days from 1904', async () => {
    const book =
      '<workbook><workbookPr date1904="1"/><sheet name="Sheet1" r:id="rId0"/></workbook>';
    const row = '<row><c><v>11</v></c><c s="2"><v>44940</v></c></row>';
    const { rows } = await readReferralFile(
      workbookFromXml({ Sheet1: header + row }, { ...styled, 'xl/workbook.xml': book }),
    );
    expect(rows[0].dueDate).toBe('2027-01-15');
  });

  test('from a reporting tool may lie anywhere in its archive, and write a value twice', async () => {
    const link = (kind, path) =>
      `<Relationship Id="to-${kind}" Type="x/${kind}" Target="${path}"/>`;
    const parts = {
      '_rels/.rels': link('officeDocument', '/report/book.xml'),
      'report/book.xml': '<workbook><sheet name="Report" ns2:id="to-worksheet"/></workbook>',
      'report/_rels/book.xml.rels': `<Relationships>${link('worksheet', 'data.xml')}${link('sharedStrings', 'words.xml')}</Relationships>`,
      'report/words.xml': '<sst><si><t>student_id</t></si></sst>',
      'report\\data.xml': `<sheetData><row><c t="s"><v>0</v></c></row>
        <row><c t="inlineStr"><v>4512</v><is><t>4512</t></is></c></row></sheetData>`,
    };
    expect((await readReferralFile(workbookFromXml({}, parts))).rows).toEqual([
      { line: 2, studentNumber: '4512' },
    ]);
  });

  test('with a password, or from before 2007, is refused as such', async () => {
    const bytes = Buffer.from('d0cf11e0a1b11ae10000', 'hex');
    await expect(readRosterFile(bytes)).rejects.toThrow('has a password');
    expect(() => readRouteFile(bytes)).toThrow('This is a workbook');
  });

  test('is read from the sheet with students, and tells of any other', async () => {
    const sheets = {
      Notes: [['Ask the office']],
      North: [['student_id'], [11]],
      South: [['student_id'], [12]],
    };
    expect(await readReferralFile(workbook(sheets))).toEqual({
      rows: [{ line: 2, studentNumber: '11' }],
      problems: [
        { line: 1, message: expect.stringContaining('Save "South" as a file of its own') },
      ],
    });
  });

  test('that is tiny but unpacks huge is refused, even when it lies about its size', async () => {
    const bytes = workbookFromXml({ Sheet1: header + ' '.repeat(16 * 1024 * 1024) });
    await expect(readReferralFile(bytes)).rejects.toThrow('too large once unpacked');
    bytes.writeUInt32LE(100, bytes.indexOf('xl/worksheets/sheet0.xml') - 8);
    await expect(readReferralFile(bytes)).rejects.toThrow('too large once unpacked');
  });

  test('that is tiny but spreads over millions of cells is refused', async () => {
    const bytes = workbookFromXml({
      Sheet1: header + '<row><c r="ALL1"><v>1</v></c></row>'.repeat(50_000),
    });
    await expect(readRosterFile(bytes)).rejects.toThrow('too large once unpacked');
  });

  test('that was cut short is refused', async () => {
    const bytes = workbook({ Sheet1: [['student_id'], [11]] });
    await expect(readReferralFile(bytes.subarray(0, bytes.length / 2))).rejects.toThrow('damaged');
  });
});

test.each(['Student#,Student ID,School', 'StudentNumber,StudentID,SchoolCode'])(
  'every reader takes the district’s number, not the school’s, from Aeries’s %s',
  async (headings) => {
    const bytes = Buffer.from(`${headings},Name,Grade\n7,1839,1,Sam Sample,3`);
    const expected = [{ studentNumber: '1839' }];
    expect((await readRosterFile(bytes)).students).toMatchObject(expected);
    expect((await readReferralFile(bytes)).rows).toMatchObject(expected);
    expect(readRouteFile(bytes).rows).toMatchObject(expected);
  },
);
