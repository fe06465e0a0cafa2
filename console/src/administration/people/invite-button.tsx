import { Button } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { MINUTE_MS } from '@safety/core/time';
import { Mail } from 'lucide-react';
import type { ReactNode } from 'react';
import { confirmAction } from '../../ui/confirm';
import { notifySuccess } from '../../ui/feedback';
import { formatCount } from '../../ui/format';

const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

export function InviteButton(): ReactNode {
  const { api } = useSession();

  async function sendInvitations(): Promise<void> {
    const { count } = await api.callEndpoint(administrationEndpoints.sendInvitations, {
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    notifySuccess(
      count > 0
        ? `${formatCount(count, 'invitation')} queued.`
        : 'Everyone already has a password, or a link that still works.',
    );
  }

  function confirmInvitations(): void {
    confirmAction({
      title: 'Invite everyone without a password?',
      message:
        'Each active person who has no password gets an email with their one-time link. Anyone whose earlier link still works is skipped.',
      confirmLabel: 'Send invitations',
      tone: 'accent',
      onConfirm: sendInvitations,
    });
  }

  return (
    <Button variant="default" leftSection={<Mail size={18} aria-hidden />} onClick={confirmInvitations}>
      Invite by email
    </Button>
  );
}
