import { partyLabels, severityNames } from '@safety/core/incidents/messages';
import { INVOLVED_PARTIES, SEVERITIES } from '@safety/core/incidents/records';
import type { Message } from '@safety/core/i18n';
import type { MarkerImageName } from '@safety/core/maps/marker-images';
import { placeTypeNames, poiTypeNames } from '@safety/core/places/messages';
import { POI_TYPES } from '@safety/core/places/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkerImage } from '../maps/marker-image';
import { useTranslate } from '../ui/locale';
import { Panel } from '../ui/panel';
import { Section } from '../ui/section';
import { Inline } from '../ui/stack';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { messages } from './messages';

type LegendEntry = [image: MarkerImageName, label: Message];

const SECTIONS: { title: Message; entries: LegendEntry[]; footnote?: Message }[] = [
  {
    title: messages.severity,
    entries: SEVERITIES.map((severity) => [`pin-${severity}`, severityNames[severity]]),
    footnote: messages.clusterExplanation,
  },
  {
    title: messages.parties,
    entries: INVOLVED_PARTIES.map((party) => [`party-${party}`, partyLabels[party]]),
  },
  {
    title: messages.places,
    entries: [
      ...POI_TYPES.map((type): LegendEntry => [`poi-${type}`, poiTypeNames[type]]),
      ['assembly-point', placeTypeNames.assemblyPoint],
      ['geofence', placeTypeNames.geofence],
    ],
  },
];

export function MapLegend(): ReactNode {
  const t = useTranslate();
  return SECTIONS.map(({ title, entries, footnote }) => (
    <Section key={title.en} title={t(title)} footnote={footnote && t(footnote)}>
      <Panel>
        <Inline>
          {entries.map(([image, label]) => (
            <View key={image} style={styles.entry}>
              <MarkerImage name={image} />
              <Text variant="small" style={styles.label}>
                {t(label)}
              </Text>
            </View>
          ))}
        </Inline>
      </Panel>
    </Section>
  ));
}

const styles = StyleSheet.create({
  entry: { width: '47%', minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
