import { useIsUnderDuress } from '@safety/client/emergencies/hooks';
import type { Emergency } from '@safety/core/emergencies/records';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useExternalApps } from '../shell/use-external-apps';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { PhoneNumber } from '../ui/phone-number';
import { Stack } from '../ui/stack';
import { FeatureParts } from './feature-parts';
import { messages } from './messages';

export function ContactActions({ emergency }: { emergency: Emergency }): ReactNode {
  const t = useTranslate();
  const { startCall, openDirections } = useExternalApps();
  const phoneNumber = useIsUnderDuress(emergency) ? null : emergency.subjectPhone;
  const { position } = emergency;
  return (
    <Stack gap="sm">
      {phoneNumber !== null && <PhoneNumber value={phoneNumber} />}
      <ButtonRow>
        {phoneNumber !== null && (
          <Button label={t(messages.call)} icon={Phone} onPress={() => startCall(phoneNumber)} />
        )}
        {position && (
          <Button
            label={t(commonMessages.directions)}
            icon={Navigation}
            variant="outline"
            onPress={() => openDirections(position)}
          />
        )}
      </ButtonRow>
      <FeatureParts slot="emergencyActions" emergency={emergency} />
    </Stack>
  );
}
