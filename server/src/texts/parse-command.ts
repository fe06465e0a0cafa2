import { PIN_LENGTH } from '@safety/core/emergencies/pins/commands';
import { findKey } from 'es-toolkit';
import { REPLY_CODE_LENGTH, type TextedCommand } from '../channels/text-commands';
import { foldDigits, foldText } from './folding';

/** Folded, and without spaces. */
const VERB_WORDS = {
  ok: ['ok', 'okay', 'okey', 'بخير'],
  help: ['help', 'notok', 'pasok', 'aide', 'ayuda', 'النجدة'],
  end: ['end', 'fin', 'انهاء'],
  ack: ['ack'],
  arrived: ['arrived', 'arrive', 'arrivee', 'arrives', 'llegada', 'وصلنا', 'وصلت'],
};

/** On folded text. A time such as "1 30" does not match, so that a person reads it instead. */
const DELAY_PATTERN = new RegExp(
  String.raw`^(?:delay|retard|retraso|تاخير) ?(?<minutes>\d{1,3})? ?(?:m|mn|mins?|minut[eo]s?|دقيقة)? ?(?<pin>\d{${PIN_LENGTH}})?$`,
);

const START_PATTERN = /^[\s\p{P}]*(?:start|d[eé]but|inicio|ابد[أا])(?!\p{L})[\s\p{P}]*(.*)$/isu;
/** "1.5 h", "1h30" and "10:30" do not match, so that they are refused instead of misread. */
const DURATION_PATTERN =
  /^(?<count>\d+)(?![.,:]?\d|\s*h\w*\s*\d)\s*(?:(?:(?<hours>h|hrs?|hours?|heures?|horas?|ساعة|ساعات)|m|mn|mins?|minut[eo]s?|دقيقة|دقائق)(?!\p{L}))?[\s,.:;-]*(?<task>.*)$/isu;

function parseStart(text: string): TextedCommand | null {
  const rest = START_PATTERN.exec(foldDigits(text))?.[1];
  // "Start the car, they are coming" is for a person to read.
  if (rest === undefined || /^\D/.test(rest)) return null;
  const { count, hours, task } = DURATION_PATTERN.exec(rest)?.groups ?? {};
  if (!count) return { verb: 'start' };
  return { verb: 'start', minutes: Number(count) * (hours ? 60 : 1), ...(task && { task: task.trim() }) };
}

function parseDelay(folded: string): TextedCommand | null {
  const groups = DELAY_PATTERN.exec(folded)?.groups;
  if (!groups) return null;
  const { minutes, pin } = groups;
  return { verb: 'delay', ...(minutes && { minutes: Number(minutes) }), ...(pin && { pin }) };
}

/** A PIN and a code differ in length, so either may come first. */
function parseDigits(groups: string[]): Pick<TextedCommand, 'code' | 'pin'> | null {
  const digits = groups.join('');
  switch (digits.length) {
    case 0:
      return {};
    case PIN_LENGTH:
      return { pin: digits };
    case REPLY_CODE_LENGTH:
      return { code: digits };
    case PIN_LENGTH + REPLY_CODE_LENGTH:
      return groups[0]?.length === PIN_LENGTH
        ? { pin: digits.slice(0, PIN_LENGTH), code: digits.slice(PIN_LENGTH) }
        : { code: digits.slice(0, REPLY_CODE_LENGTH), pin: digits.slice(REPLY_CODE_LENGTH) };
    default:
      return null;
  }
}

/** Whether `text` starts with OK, END, ACK or ARRIVED, so that its sender may believe that it counts as one. */
export function startsWithCommandWord(text: string): boolean {
  const firstWord = /\p{L}+/u.exec(foldText(text))?.[0] ?? '';
  return [...VERB_WORDS.ok, ...VERB_WORDS.end, ...VERB_WORDS.ack, ...VERB_WORDS.arrived].includes(firstWord);
}

/** Null unless the whole text is one command. */
export function parseCommand(text: string): TextedCommand | null {
  const folded = foldText(text);
  const word = folded.replace(/[\d ]/g, '');
  const verb = findKey(VERB_WORDS, (words) => words.includes(word));
  if (!verb) return parseDelay(folded) ?? parseStart(text);
  const digits = parseDigits(folded.match(/\d+/g) ?? []);
  if (!digits || (verb === 'help' && !digits.code) || ((verb === 'end' || verb === 'arrived') && digits.code))
    return null;
  return { verb, ...digits };
}
