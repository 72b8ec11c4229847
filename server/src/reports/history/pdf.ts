import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { create as readFont, type Font } from 'fontkit';
import PDFDocument from 'pdfkit';

const { resolve } = createRequire(import.meta.url);
const REGULAR = resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BOLD = resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
const inter = readFont(readFileSync(REGULAR)) as Font;

const COLORS = { ink: '#1C1E26', muted: '#565C70', accent: '#1F5BE0', line: '#C9CCD4' };
const MARGIN = 54;

interface Style {
  size: number;
  font?: string;
  color?: string;
  spaceAbove: number;
  indent?: number;
  /** It starts a new page rather than stand alone above less room than this. */
  roomNeeded?: number;
  ruled?: boolean;
  strike?: boolean;
}

const STYLES = {
  overline: { size: 10, font: BOLD, color: COLORS.accent, spaceAbove: 0 },
  title: { size: 22, font: BOLD, spaceAbove: 4 },
  heading: { size: 13, font: BOLD, spaceAbove: 28, roomNeeded: 110, ruled: true },
  event: { size: 10, font: BOLD, spaceAbove: 9, roomNeeded: 56 },
  body: { size: 10, spaceAbove: 1 },
  struck: { size: 10, color: COLORS.muted, spaceAbove: 1, strike: true },
  small: { size: 8.5, color: COLORS.muted, spaceAbove: 2 },
  aside: { size: 9, color: COLORS.muted, spaceAbove: 4, indent: 16 },
} satisfies Record<string, Style>;

export type Paragraph = [style: keyof typeof STYLES, text: string];

const ABOUT_CODES: Paragraph[] = [
  ['heading', 'Characters that could not be printed'],
  [
    'small',
    'Each appears as its Unicode number, in brackets. Porchlight’s screens and exports show the text as it was written.',
  ],
];

const tidy = (text: string) => text.normalize('NFC').replace(/\r\n?/g, '\n').replace(/\t/g, ' ');

/** The font would draw an empty box, or nothing, for a character that it lacks. */
function printable(text: string): string {
  return tidy(text).replace(/[^\n -~]/gu, (character) => {
    const code = character.codePointAt(0) ?? 0;
    if (inter.hasGlyphForCodePoint(code)) return character;
    return `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
  });
}

function draw(pdf: PDFKit.PDFDocument, [name, text]: Paragraph): void {
  const style: Style = STYLES[name];
  const { font = REGULAR, color = COLORS.ink, indent = 0, roomNeeded = 0, strike } = style;
  const right = pdf.page.width - MARGIN;
  if (pdf.y + roomNeeded > pdf.page.maxY()) {
    pdf.addPage();
  } else {
    const middle = pdf.y + style.spaceAbove / 2;
    if (style.ruled) pdf.moveTo(MARGIN, middle).lineTo(right, middle).stroke(COLORS.line);
    pdf.y += style.spaceAbove;
  }
  pdf.font(font).fontSize(style.size).fillColor(color);
  pdf.text(printable(text), MARGIN + indent, pdf.y, { lineGap: 2, strike });
}

function drawFooters(pdf: PDFKit.PDFDocument, footer: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    const { width, height } = pdf.switchToPage(index);
    // With a height of its own, text below the margin does not start another page.
    const box = { width: width - 2 * MARGIN, height: MARGIN };
    pdf.font(REGULAR).fontSize(8).fillColor(COLORS.muted);
    pdf.text(`Page ${index + 1} of ${count} · ${printable(footer)}`, MARGIN, height - 42, box);
  }
}

export function renderPdf(title: string, footer: string, paragraphs: Paragraph[]): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'LETTER',
    margin: MARGIN,
    font: REGULAR,
    bufferPages: true,
    lang: 'en-US',
    info: { Title: title, Creator: 'Porchlight' },
  });
  const hasCodes = paragraphs.some(([, text]) => printable(text) !== tidy(text));
  for (const paragraph of [...paragraphs, ...(hasCodes ? ABOUT_CODES : [])]) {
    if (paragraph[1]) draw(pdf, paragraph);
  }
  drawFooters(pdf, footer);
  pdf.end();
  return buffer(pdf);
}
