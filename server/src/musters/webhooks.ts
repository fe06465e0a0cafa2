import type { TeamRequest } from '@safety/core/musters/records';
import { pick } from 'es-toolkit';
import { enqueueWebhooks, observeForWebhooks, type WebhookComposer } from '../channels/webhooks';

const MUSTER_FIELDS = [
  'id',
  'teamId',
  'message',
  'drill',
  'assemblyPoints',
  'createdByName',
  'createdAt',
  'closedAt',
] as const;

export const announceMusters = observeForWebhooks('request', async (tx, { previous, current: request }) => {
  if (request?.kind !== 'muster' || request.closedAt === previous?.closedAt) return;
  await enqueueWebhooks(
    tx,
    request.closedAt ? 'muster.closed' : 'muster.started',
    'high',
    pick(request, MUSTER_FIELDS),
  );
});

export const musterWebhookComposer: WebhookComposer<Pick<TeamRequest, (typeof MUSTER_FIELDS)[number]>> = {
  types: ['muster.started', 'muster.closed'],
  compose: (data) => ({
    data,
    text: `${data.drill ? 'Muster drill' : 'Muster'} ${data.closedAt ? 'closed' : 'started'}: ${data.message}`,
  }),
};
