import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../../shell/navigation';
import { useTranslate } from '../../ui/locale';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { messages } from './messages';
import { useOwnPinSet } from './use-pin-prompt';

export function PinsSection(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const pinSet = useOwnPinSet();
  const state = pinSet?.isUnreadable ? messages.notWorking : messages.on;
  return (
    <Section title={t(messages.section)} footnote={t(messages.summary)}>
      <RowGroup>
        <Row
          icon={KeyRound}
          title={t(messages.pins)}
          value={t(pinSet ? state : messages.off)}
          onPress={() => openRoute({ screen: 'Pins' })}
        />
      </RowGroup>
    </Section>
  );
}
