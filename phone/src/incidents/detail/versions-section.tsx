import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { incidentCommands } from '@safety/core/incidents/commands';
import { versionMessages } from '@safety/core/incidents/messages';
import type { Incident } from '@safety/core/incidents/records';
import { formatVersion } from '@safety/core/incidents/version-wording';
import { canRedactVersion } from '@safety/core/incidents/versions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSend } from '../../shell/requests';
import { Button } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirmation';
import { useFormatter, useLanguage, useTranslate } from '../../ui/locale';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { messages } from '../messages';
import { detailMessages } from './messages';

export function VersionsSection({ incident }: { incident: Incident }): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const { formatDate, formatTime } = useFormatter();
  // With the year, which may be all that a correction changed.
  const formatDateTime = (timestamp: string): string => `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
  const categories = useRecords('category');
  const { id: userId, role } = useUser();
  if (incident.versions.length === 0) return null;
  return (
    <Section title={t(detailMessages.versions)}>
      <RowGroup role="group" aria-label={t(detailMessages.versions)}>
        {incident.versions.map((version, index) => {
          const { title, facts, note } = formatVersion(version, { language, categories, formatDateTime });
          return (
            <Row key={index} title={title} subtitle={note}>
              <Stack gap="sm">
                {facts.map(({ label, value }) => (
                  <View key={label}>
                    <Text variant="small" color="secondary">
                      {label}
                    </Text>
                    <Text selectable>{value}</Text>
                  </View>
                ))}
                {facts.length > 0 && canRedactVersion(incident, index, { userId, role }) && (
                  <RedactButton incidentId={incident.id} index={index} />
                )}
              </Stack>
            </Row>
          );
        })}
      </RowGroup>
      <Text variant="small" color="secondary">
        {t(detailMessages.versionsHint)}
      </Text>
    </Section>
  );
}

function RedactButton({ incidentId, index }: { incidentId: string; index: number }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const label = t(messages.redactVersion);

  async function confirmRedaction(): Promise<void> {
    const message = t(versionMessages.redactionWarning);
    if (!(await requestConfirmation({ title: label, message, confirmLabel: label, tone: 'danger' }))) return;
    const params = { id: incidentId, index: String(index) };
    await send(incidentCommands.redactVersion, { params, body: undefined });
  }

  return <Button variant="plain" tone="danger" label={label} onPress={() => void confirmRedaction()} />;
}
