import { useBasemapStyle } from '@safety/client/maps/hooks';
import type { BasemapStyle } from '@safety/core/maps/endpoints';
import { useLanguage } from '../ui/locale';
import { useTheme } from '../ui/theme';

/** The basemap in the app's theme and language. */
export function useBasemap(): BasemapStyle | undefined {
  return useBasemapStyle(useTheme().scheme, useLanguage());
}
