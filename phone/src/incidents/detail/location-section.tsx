import { formatCoordinates, joinParts } from '@safety/core/formatting';
import { getCountryName } from '@safety/core/geography/countries';
import { formatLocality } from '@safety/core/geography/locality';
import { incidentMessages } from '@safety/core/incidents/messages';
import type { Incident } from '@safety/core/incidents/records';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MiniMap } from '../../maps/mini-map';
import { Banner } from '../../ui/banner';
import { isolateLeftToRight } from '../../ui/bidi';
import { useLanguage, useTranslate } from '../../ui/locale';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { messages } from '../messages';

export function LocationSection({ incident }: { incident: Incident }): ReactNode {
  const { locality, countryCode, status, severity, parties } = incident;
  const t = useTranslate();
  const language = useLanguage();
  if (isUnplaced(incident)) return <Banner tone="caution" title={t(incidentMessages.unplaced)} />;
  const placeName = joinParts([
    locality && formatLocality(locality, language),
    getCountryName(countryCode, language),
  ]);
  return (
    <Section title={t(messages.location)}>
      <MiniMap point={incident} severity={severity} parties={parties} />
      <View>
        {status !== 'pending_upload' && <Text variant="strong">{placeName}</Text>}
        <Text color="secondary" selectable>
          {isolateLeftToRight(formatCoordinates(incident))}
        </Text>
      </View>
    </Section>
  );
}
