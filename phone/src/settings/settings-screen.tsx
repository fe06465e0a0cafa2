import { useOrg, useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { accountCommands } from '@safety/core/accounts/commands';
import { NEARBY_RADII_KM } from '@safety/core/accounts/records';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { SignOutButton } from '../accounts/sign-out-button';
import { OutboxRow } from '../outbox/outbox-row';
import { PhoneTestSection } from '../phone-checks/phone-test-section';
import { canLocate } from '../shell/device-status';
import { IsolatedParts } from '../shell/error-boundaries';
import { useDevice, useRuntime } from '../shell/hooks';
import { useDeviceStatus } from '../shell/permissions';
import { useSend } from '../shell/requests';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { SegmentedControl } from '../ui/segmented-control';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { messages } from './messages';
import { ReadinessSection } from './readiness/readiness-section';

export function SettingsScreen(): ReactNode {
  const { device, features } = useRuntime();
  const t = useTranslate();
  const featureSections = features.flatMap(({ settingsSections = [] }) => settingsSections);
  return (
    <Screen>
      <IsolatedParts
        components={[
          AccountSummary,
          ReadinessSection,
          PhoneTestSection,
          NearbyRadiusSection,
          ...featureSections,
          PhoneSection,
        ]}
      />
      <Stack>
        <SignOutButton />
        <Text variant="small" color="secondary" isCentered>
          {t(messages.version, { version: device.appVersion })}
        </Text>
      </Stack>
    </Screen>
  );
}

function AccountSummary(): ReactNode {
  const { displayName, email, role } = useUser();
  const org = useOrg();
  const t = useTranslate();
  return (
    <Stack accessible gap="xs">
      <Text variant="title">{displayName}</Text>
      <Text>{`${t(messages[role])} · ${org.name}`}</Text>
      <Text variant="small" color="secondary">
        {email}
      </Text>
    </Stack>
  );
}

function NearbyRadiusSection(): ReactNode {
  const user = useUser();
  const send = useSend();
  const t = useTranslate();
  const { formatDistance } = useFormatter();
  const deviceStatus = useDeviceStatus();
  const isPositionWithheld = user.offDuty || (deviceStatus !== null && !canLocate(deviceStatus));
  return (
    <Section title={t(messages.nearbyRadius)} footnote={t(messages.nearbyRadiusHint)}>
      <SegmentedControl
        label={t(messages.nearbyRadius)}
        options={NEARBY_RADII_KM.map((radiusKm) => ({
          value: radiusKm,
          label: formatDistance(radiusKm * 1000),
        }))}
        value={NEARBY_RADII_KM.find((radiusKm) => radiusKm === user.nearbyRadiusKm)}
        onChange={(nearbyRadiusKm) =>
          void send(accountCommands.updateMe, { params: {}, body: { nearbyRadiusKm } })
        }
      />
      {isPositionWithheld && (
        <Text variant="smallStrong" color="caution">
          {t(messages.positionWithheld)}
        </Text>
      )}
    </Section>
  );
}

function PhoneSection(): ReactNode {
  const { api } = useSession();
  const { privacyPolicyUrl, externalApps } = useDevice();
  const t = useTranslate();
  return (
    <Section title={t(messages.thisPhone)}>
      <RowGroup>
        <OutboxRow />
        <Row icon={Languages} title={t(messages.language)} subtitle={t(messages.currentLanguage)} />
        <Row icon={Server} title={t(messages.server)} subtitle={api.serverUrl} />
        {privacyPolicyUrl !== null && (
          <Row
            icon={FileText}
            title={t(messages.privacyPolicy)}
            onPress={() => void externalApps.openUrl(privacyPolicyUrl)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
