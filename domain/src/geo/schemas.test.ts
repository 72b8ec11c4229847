import { expect, test } from 'vitest';
import { readCoordinates } from './schemas';

test.each(['47.61, -122.33', ' (47.61,-122.33) ', '47.61 −122.33', '47.61° N, 122.33° W'])(
  '"%s" reads as coordinates',
  (text) => {
    expect(readCoordinates(text)).toEqual({ lat: 47.61, lng: -122.33 });
  },
);

test.each(['12 Elm St', '88 49', '-122.33, 47.61', ''])('"%s" does not', (text) => {
  expect(readCoordinates(text)).toBeNull();
});
