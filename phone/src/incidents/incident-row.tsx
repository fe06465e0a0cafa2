import { joinParts } from '@safety/core/formatting';
import { getCountryName } from '@safety/core/geography/countries';
import { formatLocality } from '@safety/core/geography/locality';
import type { Incident } from '@safety/core/incidents/records';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenRoute } from '../shell/navigation';
import { useFormatter, useLanguage } from '../ui/locale';
import { PressableRow } from '../ui/row';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { PartyTags } from './party-tags';
import { SeverityBadge } from './severity-badge';
import { useCategoryText } from './use-categories';

interface IncidentRowProps {
  incident: Incident;
  /** Replaces opening the incident's detail screen. */
  onPress?: () => void;
  /** Shown at the bottom of the row. */
  children?: ReactNode;
}

export const IncidentRow = memo(function IncidentRow(props: IncidentRowProps): ReactNode {
  const { incident, onPress, children } = props;
  const { id: incidentId, status, locality, countryCode } = incident;
  const language = useLanguage();
  const { formatDateTime } = useFormatter();
  const openRoute = useOpenRoute();
  const category = useCategoryText(incident.categoryId);
  const countryName =
    status !== 'pending_upload' && !isUnplaced(incident) && getCountryName(countryCode, language);
  return (
    <PressableRow
      role="button"
      onPress={onPress ?? (() => openRoute({ screen: 'IncidentDetail', params: { incidentId } }))}
    >
      <View style={styles.badge}>
        <SeverityBadge severity={incident.severity} />
      </View>
      <Stack gap="xs" style={styles.content}>
        <Text variant="strong" numberOfLines={3}>
          {incident.title}
        </Text>
        <View>
          <View style={styles.summary}>
            <Text variant="small" color="secondary">
              {category?.name}
            </Text>
            <Text variant="small" color="secondary">
              {formatDateTime(incident.occurredAt)}
            </Text>
          </View>
          {countryName && (
            <Text variant="small" color="secondary" numberOfLines={1}>
              {joinParts([countryName, locality && formatLocality(locality, language)])}
            </Text>
          )}
        </View>
        <PartyTags parties={incident.parties} />
        {children}
      </Stack>
    </PressableRow>
  );
});

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', marginTop: 2 },
  content: { flex: 1 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});
