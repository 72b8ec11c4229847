import type { Point } from '@porchlight/domain';
import * as Location from 'expo-location';
import { within } from './within';

/** `accuracy` is in metres. */
export type Position = Point & { accuracy: number | null };
export type NoPosition = 'denied' | 'unavailable';

// Indoors a phone can search for satellites for minutes.
const PATIENCE_MS = 10_000;
// Without `maximumAge` a browser may answer with where it was at the previous door.
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 0 };

/** Asks for permission when it must. The position is read once, and never watched. */
export async function currentPosition(): Promise<Position | NoPosition> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await within(PATIENCE_MS, Location.getCurrentPositionAsync(FRESH_FIX));
    return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
  } catch {
    return 'unavailable';
  }
}
