import type { LocalValue } from '@safety/client/local-values';
import type { Session } from '@safety/client/session';
import type { Language } from '@safety/core/i18n';
import { mapEndpoints, type BasemapStyle } from '@safety/core/maps/endpoints';
import type { ColorScheme } from '@safety/core/palette';
import { isEqual } from 'es-toolkit';

/** Both color schemes, because the phone may switch at nightfall while it is offline. */
export const STORED_STYLES: LocalValue<Record<ColorScheme, BasemapStyle> | null> = {
  key: 'maps.styles',
  defaultValue: null,
};

export async function refreshStoredStyles(
  { api, localValues }: Session,
  language: Language,
  signal: AbortSignal,
): Promise<void> {
  const fetchStyle = (colorScheme: ColorScheme): Promise<BasemapStyle> =>
    api.callEndpoint(mapEndpoints.getStyle, { params: { colorScheme }, query: { language }, signal });
  const [light, dark] = await Promise.all([fetchStyle('light'), fetchStyle('dark')]);
  if (!isEqual({ light, dark }, localValues.get(STORED_STYLES)))
    await localValues.set(STORED_STYLES, { light, dark });
}
