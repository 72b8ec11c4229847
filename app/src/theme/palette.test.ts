import { describe, expect, test } from 'vitest';
import palette from './palette.json';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const TONES = ['accent', 'success', 'warning', 'danger'];
const GROUNDS = ['page', 'card', 'fill', ...TONES.map((tone) => `${tone}-tint`)];

describe.each(Object.entries(palette))('the %s palette', (_, colors) => {
  const failing = (color, grounds, least) =>
    grounds.filter((ground) => contrast(colors[color], colors[ground]) < least);

  test.each(['ink', 'muted', ...TONES])('%s text reads on every ground', (color) => {
    expect(failing(color, GROUNDS, 4.5)).toEqual([]);
  });

  test('labels read on solid fills, and outlines stand out', () => {
    expect(failing('on-solid', ['accent-solid', 'success-solid', 'danger-solid'], 4.5)).toEqual([]);
    expect(failing('outline', ['page', 'card'], 3)).toEqual([]);
  });
});
