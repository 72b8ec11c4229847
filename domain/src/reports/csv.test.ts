import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { csvFile, csvLines } from './csv';

const cellsOf = (text) => Papa.parse(text, { delimiter: ',', newline: '\r\n' }).data[0];

test('a file starts with the mark that makes Excel read it as UTF-8', () => {
  expect(csvFile([['Peña', 5, null]])).toBe('\ufeffPeña,5,\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1', ' =1', '\n=1', '\tx', '\rx', '＝1'])(
  'the text %j cannot run as a formula',
  (text) => expect(cellsOf(csvLines([[text]]))).toEqual([`'${text}`]),
);

test('only what needs quotes gets them', () => {
  expect(csvLines([['2026-27', 'K', 'A & B', 0, '', 'end ', 'a, b', 'say "no"', 'a\n']])).toBe(
    '2026-27,K,A & B,0,,"end ","a, b","say ""no""","a\n"\r\n',
  );
});

test('a negative number stays a number', () => {
  expect(csvLines([[-1.5]])).toBe('-1.5\r\n');
});

test('a program that also splits on semicolons or tabs finds no cell to start mid-text', () => {
  expect(csvLines([['a;=1', 'b\t=1']])).toBe('"a;=1","b\t=1"\r\n');
});

test('any text reads back as it was, but for that apostrophe', () => {
  const text = fc.string({ unit: fc.constantFrom(...'añễ 李=,;"\n\r\t') });
  fc.assert(
    fc.property(fc.array(text, { minLength: 2 }), (cells) => {
      expect(cellsOf(csvLines([cells])).map((cell) => cell.replace(/^'/, ''))).toEqual(cells);
    }),
    { seed: 7 },
  );
});
