import { incidentCommands } from '@safety/core/incidents/commands';
import type { Incident } from '@safety/core/incidents/records';
import {
  canApplyDecision,
  MAX_REASON_LENGTH,
  MAX_UPDATE_COUNT,
  MAX_UPDATE_LENGTH,
} from '@safety/core/incidents/review';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useOpenRoute } from '../../shell/navigation';
import { useSend } from '../../shell/requests';
import { useTranslate } from '../../ui/locale';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { TextPrompt } from '../../ui/text-prompt';
import { messages } from '../messages';
import { reviewMessages } from './messages';

export function ManagerActions({ incident }: { incident: Incident }): ReactNode {
  const { id, status, updates } = incident;
  const t = useTranslate();
  const send = useSend();
  const openRoute = useOpenRoute();
  const [openPrompt, setOpenPrompt] = useState<'update' | 'retraction' | null>(null);
  // An open prompt stays, so that its text survives another manager's decision.
  if (status !== 'submitted' && status !== 'verified' && !openPrompt) return null;
  return (
    <Section title={t(reviewMessages.manage)}>
      <RowGroup>
        {updates.length < MAX_UPDATE_COUNT && (
          <Row
            icon={MessageSquarePlus}
            iconColor="accent"
            title={t(reviewMessages.addUpdate)}
            onPress={() => setOpenPrompt('update')}
          />
        )}
        <Row
          icon={Pencil}
          iconColor="accent"
          title={t(messages.correctDetails)}
          onPress={() => openRoute({ screen: 'CorrectIncident', params: { incidentId: id } })}
        />
        {canApplyDecision(incident, 'retracted') && (
          <Row
            icon={Undo2}
            iconColor="danger"
            title={t(reviewMessages.retract)}
            onPress={() => setOpenPrompt('retraction')}
          />
        )}
      </RowGroup>
      {openPrompt === 'update' && (
        <TextPrompt
          action={t(reviewMessages.addUpdate)}
          label={t(reviewMessages.whatChanged)}
          hint={t(reviewMessages.updateHint)}
          maxLength={MAX_UPDATE_LENGTH}
          isRequired
          onSubmit={(text) =>
            send(incidentCommands.addUpdate, { params: { id, updateId: createUuid() }, body: { text } })
          }
          onClose={() => setOpenPrompt(null)}
        />
      )}
      {openPrompt === 'retraction' && (
        <TextPrompt
          action={t(reviewMessages.retract)}
          tone="danger"
          label={t(reviewMessages.reason)}
          hint={t(reviewMessages.retractHint)}
          maxLength={MAX_REASON_LENGTH}
          onSubmit={(reason) =>
            send(incidentCommands.reviewIncident, { params: { id }, body: { status: 'retracted', reason } })
          }
          onClose={() => setOpenPrompt(null)}
        />
      )}
    </Section>
  );
}
