import { parseInput } from '@safety/core/problem';
import { compact, inRange } from 'es-toolkit';
import { z } from 'zod';
import {
  identifierSchema,
  makeLenient,
  readFix,
  readNumber,
  readTime,
  type DeviceReport,
} from './device-report';

const ALARMS_BY_CODE: Record<number, DeviceReport['alarm']> = { 4: 'sos', 6: 'sos', 7: 'cancel' };
const NO_GPS_FIX = 0;

const bodySchema = z.object({ Events: z.array(z.unknown()) });

const eventSchema = z.object({
  imei: z.preprocess(
    (imei) => (typeof imei === 'string' ? compact(imei.split(',')) : [imei]),
    z.tuple([identifierSchema], identifierSchema),
  ),
  messageCode: z.unknown().transform(readNumber).optional(),
  timeStamp: z.unknown().optional(),
  freeText: makeLenient(z.string().trim()),
  transcription: makeLenient(z.string().trim()),
  mediaType: makeLenient(z.string()),
  point: makeLenient(z.record(z.string(), z.unknown())),
});

const isPresetMessage = (code: number): boolean =>
  inRange(code, 14, 17) || inRange(code, 24, 64) || code === 3099;

/** A message without words still reaches a person, who can look it up in Garmin's portal. */
function readText({
  messageCode = 0,
  freeText,
  transcription,
  mediaType,
}: z.infer<typeof eventSchema>): string {
  const words = compact([freeText, transcription]).join('\n');
  if (words) return words;
  if (mediaType) return `[${mediaType}]`;
  return isPresetMessage(messageCode) ? `[preset ${messageCode}]` : '';
}

/** Garmin inReach IPC Outbound. An event without an IMEI is skipped: a refusal would hold up all the others. */
export function readInreachReports(body: unknown): DeviceReport[] {
  return parseInput(bodySchema, body).Events.flatMap((item) => {
    const event = eventSchema.safeParse(item).data;
    if (!event) return [];
    const { imei, messageCode = 0, timeStamp, point = {} } = event;
    return {
      identifiers: imei,
      time: readTime(timeStamp),
      fix: point.gpsFix === NO_GPS_FIX ? undefined : readFix(point.latitude, point.longitude),
      alarm: ALARMS_BY_CODE[messageCode],
      text: readText(event) || undefined,
    };
  });
}
