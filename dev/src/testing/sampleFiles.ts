import { strToU8, zipSync } from 'fflate';

type Cell = string | number | null;

const escaped = (text: string) => text.replace(/[&<]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** An xlsx file from each sheet's rows of XML. `parts` adds or replaces files in it. */
export function workbookFromXml(
  sheets: Record<string, string>,
  parts: Record<string, string> = {},
) {
  const names = Object.keys(sheets);
  const tabs = names.map(
    (name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="rId${at}"/>`,
  );
  const links = names.map(
    (_, at) => `<Relationship Id="rId${at}" Target="worksheets/sheet${at}.xml"/>`,
  );
  const files = {
    'xl/workbook.xml': `<workbook><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links.join('')}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/worksheets/sheet${at}.xml`,
        `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`,
      ]),
    ),
    ...parts,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]))),
  );
}

/** An xlsx file laid out as Excel does it, with shared strings. A sheet can have 26 columns. */
export function workbook(sheets: Record<string, Cell[][]>) {
  const strings = new Map<string, number>();
  function cellXml(cell: Cell, place: string) {
    if (cell === null || cell === '') return '';
    if (typeof cell === 'number') return `<c r="${place}"><v>${cell}</v></c>`;
    if (!strings.has(cell)) strings.set(cell, strings.size);
    return `<c r="${place}" t="s"><v>${strings.get(cell)}</v></c>`;
  }
  const rowXml = (cells: Cell[], at: number) =>
    `<row r="${at + 1}">${cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (at + 1))).join('')}</row>`;
  const xml = Object.entries(sheets).map(([name, rows]) => [name, rows.map(rowXml).join('')]);
  const shared = [...strings.keys()].map((text) => `<si><t>${escaped(text)}</t></si>`);
  return workbookFromXml(Object.fromEntries(xml), {
    'xl/sharedStrings.xml': `<sst>${shared.join('')}</sst>`,
  });
}

const FIRST_NAMES = ['José', 'Mai', 'Noah', 'Zoë', 'Amir', 'Ruth', 'Kai'];
const SCHOOLS = ['Lantern Elementary', 'Beacon Middle', 'Harbor High'];

/** A header and made-up students numbered from 100000, living at each of the addresses in turn. */
export function sampleRoster(count: number, addresses: string[]): Cell[][] {
  return [
    [
      'Student number',
      'First name',
      'Last name',
      'Grade',
      'School',
      'Guardian name',
      'Guardian phone',
      'Address',
    ],
    ...Array.from({ length: count }, (_, at) => [
      100_000 + at,
      FIRST_NAMES[at % FIRST_NAMES.length],
      `Sample${at.toString(36)}`,
      at % 13,
      SCHOOLS[at % SCHOOLS.length],
      `Pat Sample${at.toString(36)}`,
      `202-555-01${String(at % 100).padStart(2, '0')}`,
      addresses[at % addresses.length],
    ]),
  ];
}
