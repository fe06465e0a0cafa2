import { compact, groupBy } from 'es-toolkit';
import type { TextSigner } from '../accounts/endpoints';
import { formatUnsignedSosCode } from '../channels/sos-text';
import { markDrill } from '../emergencies/wording';
import type { Formatter, Instant } from '../formatting';
import type { Point } from '../geography/position';
import type { Message, Translate } from '../i18n';
import { sosCommands } from '../sos/commands';
import type { Sos } from '../sos/records';
import { timerCommands, type TimerUpdate } from '../timers/commands';
import { prefilledMessages as messages } from './prefilled-messages';
import { formatSignedText, type SignedContent, type TextedWrite } from './signed-texts';

export interface PrefillContext extends Pick<Formatter, 'formatAge'> {
  t: Translate;
  /** The user's. */
  name: string;
  now: number;
  /** Undefined until a session from release 1 has been renewed. */
  signer: TextSigner | undefined;
}

const TIMER_SENTENCES: Record<TimerUpdate['action'], Message> = {
  check_in: messages.safe,
  extend: messages.extend,
  shorten: messages.shorten,
  cancel: messages.end,
  finish: messages.end,
};

/** Without a signer the server cannot apply the writes, so it has a person read `sentence` instead. */
export function formatWritesText(
  sentence: string,
  content: SignedContent,
  { signer }: PrefillContext,
): string {
  return signer && content.writes.length > 0 ? formatSignedText(sentence, content, signer) : sentence;
}

/** A tilde marks a last known position. */
export function formatDatedPosition(
  { lat, lng, at, stale = false }: Point & { at: Instant; stale?: boolean },
  { formatAge, now }: Pick<PrefillContext, 'formatAge' | 'now'>,
): string {
  return `${stale ? '~' : ''}${lat.toFixed(5)},${lng.toFixed(5)} (${formatAge(at, now)})`;
}

export function formatSosText(sos: Sos, context: PrefillContext): string {
  const { id, lat, lng, accuracyM, stale, drill, createdAt } = sos;
  const { t, name, signer } = context;
  const position = lat !== null && lng !== null && { lat, lng, accuracyM, stale };
  const locatedAt = sos.locatedAt ?? createdAt;
  const sentence = [
    markDrill(t(messages.sos, { name }), drill, t),
    position ? formatDatedPosition({ ...position, at: locatedAt }, context) : t(messages.noPosition),
  ].join(' ');
  if (!signer) return `${sentence} ${formatUnsignedSosCode(id)}`;

  const command = sosCommands.raiseSos.name;
  const writes = compact<TextedWrite | false>([
    { command, issuedAt: createdAt, body: drill ? { drill } : {} },
    position && { command, issuedAt: locatedAt, body: { ...position, fixAgeMs: 0 } },
  ]);
  return formatSignedText(sentence, { targetId: id, writes }, signer);
}

/** `queuedWrites` are those to the SOS, oldest first. */
export function formatSosResolvedText(
  { id }: Sos,
  queuedWrites: TextedWrite[],
  context: PrefillContext,
): string {
  const writes = queuedWrites.filter(({ command }) => command === sosCommands.updateSos.name);
  return formatWritesText(
    context.t(messages.safe, { name: context.name }),
    { targetId: id, writes },
    context,
  );
}

function getTimerAction({ command, body }: TextedWrite): TimerUpdate['action'] | undefined {
  return command === timerCommands.updateTimer.name
    ? timerCommands.updateTimer.body.parse(body).action
    : undefined;
}

/** A check-in or an ending supersedes the updates before it, so a day offline does not lengthen the text. */
function dropSupersededWrites(timerWrites: TextedWrite[]): TextedWrite[] {
  const actions = timerWrites.map(getTimerAction);
  const firstNeededIndex = actions.map((action) => action !== 'extend').lastIndexOf(true);
  return timerWrites.filter((_write, index) => index >= firstNeededIndex || !actions[index]);
}

/**
 * `queuedWrites` are those to any of the user's timers, oldest first, since the server starts a timer only
 * after the ending of the one before it. Empty if none is to `timerId`.
 */
export function formatTimerText(
  timerId: string,
  queuedWrites: (TextedWrite & { recordId: string })[],
  context: PrefillContext,
): string {
  const lastWrite = queuedWrites.at(-1);
  if (lastWrite?.recordId !== timerId) return '';
  const writes = Object.entries(groupBy(queuedWrites, ({ recordId }) => recordId)).flatMap(
    ([id, timerWrites]) =>
      dropSupersededWrites(timerWrites).map((write) => (id === timerId ? write : { ...write, targetId: id })),
  );
  const lastAction = getTimerAction(lastWrite);
  const sentence = context.t(lastAction ? TIMER_SENTENCES[lastAction] : messages.start, {
    name: context.name,
  });
  return formatWritesText(sentence, { targetId: timerId, writes }, context);
}
