import { useLocalValue } from '@safety/client/react/session-hooks';
import type { BasemapStyle } from '@safety/core/maps/endpoints';
import { useTheme } from '../ui/theme';
import { STORED_STYLES } from './stored-styles';

/** The basemap in the app's theme. Undefined until the phone has first fetched it. */
export function useBasemap(): BasemapStyle | undefined {
  const [styles] = useLocalValue(STORED_STYLES);
  const { scheme } = useTheme();
  return styles?.[scheme];
}
