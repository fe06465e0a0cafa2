import { useColorScheme } from '@mantine/hooks';
import { useBasemapStyle } from '@safety/client/maps/hooks';
import type { BasemapStyle } from '@safety/core/maps/endpoints';
import type { ColorScheme } from '@safety/core/palette';

/** `basemap` is undefined until the server has answered. */
export function useBasemap(): { basemap: BasemapStyle | undefined; colorScheme: ColorScheme } {
  const colorScheme = useColorScheme(undefined, { getInitialValueInEffect: false });
  return { basemap: useBasemapStyle(colorScheme, 'en'), colorScheme };
}
