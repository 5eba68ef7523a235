import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';

import { MapScreen } from '@/components/map/map-screen';
import { parseCoordinateParameters } from '@/lib/coordinates/coordinates';

export default function MapRoute() {
  const router = useRouter();
  const { lat, lon } = useLocalSearchParams<{ lat?: string; lon?: string }>();
  const focus = useMemo(() => parseCoordinateParameters(lat, lon), [lat, lon]);
  // Clearing the parameters lets the same point be asked for again.
  const clearFocus = () => router.setParams({ lat: undefined, lon: undefined });
  return <MapScreen focus={focus} onFocusShown={clearFocus} />;
}
