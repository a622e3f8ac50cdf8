import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { NamedPoint } from '@/types/geo';

/** A geo URI delimits its label with parentheses, which `encodeURIComponent` leaves as they are. */
function encodeLabel(name: string): string {
  return encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
}

export async function openInMapsApp({ lat, lon, name }: NamedPoint): Promise<void> {
  // Fixed notation, because a longitude near Greenwich would otherwise print as 1e-7.
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  const label = encodeLabel(name);
  await openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${coordinates}&q=${label}`
      : `geo:${coordinates}?q=${coordinates}(${label})`,
  );
}
