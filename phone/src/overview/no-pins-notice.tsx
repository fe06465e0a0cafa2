import { useIsFocused } from '@react-navigation/native';
import { INCIDENT_FILTERS } from '@safety/client/incidents/selectors';
import { useLocalValue, useSessionState } from '@safety/client/react/session-hooks';
import type { Point } from '@safety/core/geography/position';
import type { Message } from '@safety/core/i18n';
import { getEmptyFeedMessage } from '@safety/core/incidents/filters';
import { isInsideBounds, type Bounds } from '@safety/core/maps/bounds';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Panel } from '../ui/panel';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { messages } from './messages';

interface NoPinsNoticeProps {
  incidents: readonly Point[];
  /** Null until the map has reported it. */
  view: Bounds | null;
  isLayerHidden: boolean;
  onShowAll: () => void;
}

/** Says why no pin is in view, since an empty map would otherwise read as a safe area. */
export function NoPinsNotice({ incidents, view, isLayerHidden, onShowAll }: NoPinsNoticeProps): ReactNode {
  const t = useTranslate();
  const isFocused = useIsFocused();
  const isCacheComplete = useSessionState((state) => state.isCacheComplete);
  const [filters] = useLocalValue(INCIDENT_FILTERS);
  if (!isFocused) return null;

  function getEmptyReason(): Message {
    if (isLayerHidden) return messages.incidentsHidden;
    return isCacheComplete ? getEmptyFeedMessage(filters) : messages.incidentsNotLoaded;
  }

  if (isLayerHidden || incidents.length === 0) {
    return (
      <Panel role="status" style={styles.notice}>
        <Text variant="small">{t(getEmptyReason())}</Text>
      </Panel>
    );
  }
  if (!view || incidents.some((incident) => isInsideBounds(incident, view))) return null;
  return (
    <Panel role="status" style={styles.notice}>
      <Text variant="small">{t(messages.incidentsOutOfView, { count: incidents.length })}</Text>
      <Button variant="outline" label={t(messages.viewAll)} onPress={onShowAll} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.sm, gap: SPACING.sm, pointerEvents: 'box-none' },
});
