import type { z } from 'zod';
import type { Message, Translate } from './i18n';

/** In order of delivery priority. */
export const URGENCIES = ['emergency', 'high', 'normal'] as const;
export type Urgency = (typeof URGENCIES)[number];

export const PERSONAL_CHANNELS = ['push', 'sms', 'email'] as const;
export type PersonalChannel = (typeof PERSONAL_CHANNELS)[number];

/** A kind of notification. Alone, it is a push that has no Alert record, such as a timer's reminder. */
export interface PushKindDefinition<Target extends string = string> {
  urgency: Urgency;
  /** Names no person, place or task, because anyone can read a lock screen. */
  lockScreenText: Message;
  /** The screen that it opens. The phone and the console each map this to a route. */
  target: Target;
}

export interface AlertKindDefinition<
  Details = unknown,
  Target extends string = string,
> extends PushKindDefinition<Target> {
  /** Overtakes every other message and change, and is never held back by a recipient's message limit. */
  isCritical?: boolean;
  /** What the wording needs, so that the alert reads correctly without the record that it refers to. */
  details: z.ZodType<Details>;
  /** The channels that carry it besides the socket, each with its delay in milliseconds. */
  getChannelDelays(details: Details): Partial<Record<PersonalChannel, number>>;
  /** If true, it is withheld from a recipient who is under duress. */
  locatesColleague?(details: Details): boolean;
  /** If true, it no longer calls for action, so it is neither unread nor announced. */
  hasEnded?(details: Details): boolean;
  /** If true, it stays in sync however old it is. */
  isStanding?(details: Details): boolean;
  /** What replaces the kind's own values for some of its alerts. */
  getOverrides?(details: Details): Partial<Pick<PushKindDefinition, 'urgency' | 'lockScreenText'>>;
  formatTitle(details: Details, t: Translate): string;
  /** The line under the title. */
  formatText?(details: Details, t: Translate): string;
}

export function definePushKind<const Target extends string>(
  definition: PushKindDefinition<Target>,
): PushKindDefinition<Target> {
  return definition;
}

export function defineAlertKind<Details, const Target extends string>(
  definition: AlertKindDefinition<Details, Target>,
): AlertKindDefinition<Details, Target> {
  return definition;
}

export function getNotificationStyle<Details>(
  definition: AlertKindDefinition<Details>,
  details: Details,
): Pick<PushKindDefinition, 'urgency' | 'lockScreenText'> {
  const { urgency, lockScreenText } = definition;
  return { urgency, lockScreenText, ...definition.getOverrides?.(details) };
}

export const sendByPush = (): { push: number } => ({ push: 0 });
