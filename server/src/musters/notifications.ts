import { getAlertDetails, type Alert } from '@safety/core/alerts/records';
import { MUSTER_TEXT_DELAY_MS } from '@safety/core/musters/alert-kinds';
import { getResponseId } from '@safety/core/musters/records';
import { isInForce, isPressing } from '@safety/core/musters/requests';
import { partition, sortBy } from 'es-toolkit';
import { composeAlertMessage } from '../alerts/alert-composer';
import type { MessageComposer } from '../channels/message-composer';
import { enqueueMessages, isChannelSetUp } from '../channels/personal-channel';
import { getReplyCode } from '../channels/text-commands';
import { formatOpaqueArray, formatUnquotedArray, prepareStatement } from '../database/connection';
import { observeRecords } from '../engine/writes/handlers';
import type { ReadTransaction } from '../engine/writes/transaction';
import { messages } from './messages';

const LIST_SIGNED_IN_IDS = prepareStatement<{ id: string }>(`
  SELECT id FROM unnest(${formatOpaqueArray('$2')}) AS candidate(id)
  WHERE (SELECT true FROM sessions
    WHERE user_id = candidate.id AND org_id IS NOT DISTINCT FROM $1::uuid AND NOT is_lost AND NOT is_restricted LIMIT 1)`);

function isPressingAlert(alert: Alert): boolean {
  const details = getAlertDetails(alert, 'request');
  return (
    details !== undefined && isPressing({ kind: details.requestKind, urgent: details.isUrgent === true })
  );
}

/** Asks only about the requests that are still open and that the recipient has not answered. */
export const requestComposer: MessageComposer = {
  kinds: ['request'],
  async compose(context, alertIds) {
    const { orgId, channel, recipient, t, loadRecords } = context;
    const alerts = await loadRecords('alert', alertIds);
    const [requests, responses, [settings]] = await Promise.all([
      loadRecords(
        'request',
        alerts.map(({ refId }) => refId),
      ),
      loadRecords(
        'response',
        alerts.map(({ refId }) => getResponseId(refId, recipient.id)),
      ),
      channel === 'push' ? [] : loadRecords('channelSettings', [orgId]),
    ]);
    const awaitsAnswer = ({ refId }: Alert): boolean =>
      requests.some((request) => request.id === refId && isInForce(request, context.now)) &&
      !responses.some(({ requestId }) => requestId === refId);

    function formatInstructions(alert: Alert): string[] {
      const isNotice = getAlertDetails(alert, 'request')?.requestKind === 'notice';
      if (!settings?.inboundSmsSecretHash) return isNotice ? [] : [t(messages.appInstructions)];
      const code = getReplyCode(settings, alert.refId, recipient.id);
      // Colleagues can share a phone, so a code comes with its person's name.
      return [
        `${recipient.displayName}: ${t(isNotice ? messages.readInstructions : messages.replyInstructions, { code })}`,
      ];
    }

    // A push sounds like its first alert.
    const items = sortBy(alerts.filter(awaitsAnswer), [(alert) => Number(!isPressingAlert(alert))]).map(
      (alert) => ({
        alert,
        formatExtraLines: () => formatInstructions(alert),
      }),
    );
    // Each request has its own reply code, so none may be left out.
    return composeAlertMessage(context, items, items.length);
  },
};

/** A push token belongs to a session, so only the users without one cost a query. */
async function findSignedInIds(tx: ReadTransaction, userIds: string[]): Promise<Set<string>> {
  const [withToken, withoutToken] = partition(
    await tx.getMany('user', userIds),
    ({ pushId }) => pushId !== null,
  );
  const values = [tx.orgId, formatUnquotedArray(withoutToken.map(({ id }) => id))];
  const withSession =
    withoutToken.length > 0
      ? await tx.readSql((connection) => connection.execute(LIST_SIGNED_IN_IDS, values))
      : [];
  return new Set([...withToken, ...withSession].map(({ id }) => id));
}

/**
 * Someone who is signed in nowhere has no app to answer in, so they are texted every request at once. The others
 * are texted only if they leave a pressing one unanswered. Texts to thousands take minutes, so they go last.
 */
export const textRequests = observeRecords('alert', async (tx, changes) => {
  const alerts = changes.flatMap(({ previous, current }) =>
    current?.kind === 'request' && current.notifiedAt !== previous?.notifiedAt ? [current] : [],
  );
  if (alerts.length === 0 || !(await isChannelSetUp(tx, 'sms'))) return;
  const signedInIds = await findSignedInIds(
    tx,
    alerts.map(({ recipientId }) => recipientId),
  );
  await enqueueMessages(
    tx,
    alerts
      .filter((alert) => !signedInIds.has(alert.recipientId) || isPressingAlert(alert))
      .map(({ id, kind, recipientId }) => {
        const delayMs = signedInIds.has(recipientId) ? MUSTER_TEXT_DELAY_MS : 0;
        return { channel: 'sms', urgency: 'normal', id, kind, recipientId, delayMs };
      }),
  );
});
