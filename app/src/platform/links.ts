import type { PhoneNumber, Point } from '@porchlight/domain';
import { Linking, Platform } from 'react-native';

/** False when the device cannot make calls, or when the person cancels iOS's prompt. */
export function openDialer({ dialed }: PhoneNumber): Promise<boolean> {
  return Linking.openURL(`tel:${dialed}`).then(
    () => true,
    () => false,
  );
}

/** Hands the maps app a pin or an address, and never a name. */
export async function openDirections(place: Point | string): Promise<void> {
  const to = typeof place === 'string' ? encodeURIComponent(place) : `${place.lat},${place.lng}`;
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${to}&dirflg=d`,
    android: `geo:0,0?q=${to}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${to}`,
  });
  await Linking.openURL(url).catch(() => {
    throw new Error('No maps app opened. Install one and try again.');
  });
}
