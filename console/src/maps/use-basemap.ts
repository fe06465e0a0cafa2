import { useColorScheme } from '@mantine/hooks';
import { mapEndpoints, type BasemapStyle } from '@safety/core/maps/endpoints';
import type { ColorScheme } from '@safety/core/palette';
import { useEndpoint } from '../app/use-endpoint';

/** `basemap` is undefined until the server has answered. */
export function useBasemap(): { basemap: BasemapStyle | undefined; colorScheme: ColorScheme } {
  const colorScheme = useColorScheme(undefined, { getInitialValueInEffect: false });
  return { basemap: useEndpoint(mapEndpoints.getStyle, { params: { colorScheme } }).data, colorScheme };
}
