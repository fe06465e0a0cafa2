import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { PermanentDeliveryError, ThrottledDeliveryError } from '../engine/deliveries/channel';

const VONAGE_ACCEPTED = '0';
const VONAGE_THROTTLED = '1';
const AFRICAS_TALKING_ACCEPTED = [100, 101, 102];
const INFOBIP_ACCEPTED_GROUPS = [1, 3];
const KANNEL_QUEUED = /^3: Queued/;

const vonageSchema = z.object({ messages: z.array(z.object({ status: z.string().regex(/^\d{1,3}$/) })) });
const infobipSchema = z.object({
  messages: z.array(z.object({ status: z.object({ groupId: z.number() }) })),
});
const africasTalkingSchema = z.object({
  SMSMessageData: z.object({ Recipients: z.array(z.object({ statusCode: z.number() })) }),
});
const twilioFailureSchema = z.object({
  sid: z.string(),
  status: z.enum(['failed', 'undelivered', 'canceled']),
});
const androidFailureSchema = z.object({ state: z.literal('Failed') });

/** Only a code is quoted, because a gateway's own message can repeat its credentials. */
const createRefusal = (code: string | number): Error =>
  new Error(`The gateway refused the text (status ${code})`);

/** Africa's Talking answers in XML unless the request asks for JSON. Undefined for another gateway. */
function listAfricasTalkingCodes(body: string, json: unknown): number[] | undefined {
  if (body.includes('<SMSMessageData>'))
    return [...body.matchAll(/<statusCode>(\d+)</g)].map(([, code]) => Number(code));
  return africasTalkingSchema
    .safeParse(json)
    .data?.SMSMessageData.Recipients.map(({ statusCode }) => statusCode);
}

/** The failure that the body of a 2xx answer reports. Each gateway is recognized by the shape of its answer. */
export function findGatewayFailure(body: string): Error | null {
  // Kannel sends it by itself once it can, so a retry would send it twice.
  if (KANNEL_QUEUED.test(body))
    return new PermanentDeliveryError('The gateway has no network and holds the text for later');
  const [, json] = attempt((): unknown => JSON.parse(body));

  const vonageStatus = vonageSchema
    .safeParse(json)
    .data?.messages.find(({ status }) => status !== VONAGE_ACCEPTED)?.status;
  if (vonageStatus === VONAGE_THROTTLED)
    return new ThrottledDeliveryError('The gateway asked for fewer texts');

  const africasTalkingCodes = listAfricasTalkingCodes(body, json);
  if (africasTalkingCodes?.length === 0) return new Error('The gateway accepted no recipient');

  const code =
    vonageStatus ??
    africasTalkingCodes?.find((statusCode) => !AFRICAS_TALKING_ACCEPTED.includes(statusCode)) ??
    infobipSchema
      .safeParse(json)
      .data?.messages.map(({ status }) => status.groupId)
      .find((groupId) => !INFOBIP_ACCEPTED_GROUPS.includes(groupId)) ??
    twilioFailureSchema.safeParse(json).data?.status ??
    androidFailureSchema.safeParse(json).data?.state;
  return code === undefined ? null : createRefusal(code);
}
