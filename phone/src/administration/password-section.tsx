import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { messages as accountMessages } from '../accounts/messages';
import { messages as secondFactorMessages } from '../accounts/second-factor/messages';
import { messages } from './messages';

export function PasswordSection(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return (
    <Section title={t(accountMessages.password)}>
      <RowGroup>
        <Row
          title={t(messages.changePassword)}
          icon={KeyRound}
          onPress={() => openRoute({ screen: 'ChangePassword' })}
        />
        <Row
          title={t(secondFactorMessages.title)}
          icon={ShieldCheck}
          onPress={() => openRoute({ screen: 'SecondFactor' })}
        />
      </RowGroup>
    </Section>
  );
}
