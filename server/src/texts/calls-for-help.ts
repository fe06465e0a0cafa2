import { foldText } from './folding';

/** So that "heeelp" is "help". */
const collapseRepeats = (text: string): string => text.replace(/(\p{L})\1+/gu, '$1');
const joinPhrases = (phrases: string[]): string =>
  phrases.map((phrase) => collapseRepeats(foldText(phrase))).join('|');

const LEAD_INS = joinPhrases([
  ...['please', 'pls', 'plz', 'urgent', 'someone', 'somebody'],
  ...['svp', 's’il vous plaît', 'vite'],
  ...['por favor', 'urgente'],
  ...['أرجوكم', 'رجاء'],
]);

const CALLS = joinPhrases([
  ...['help', 'need help', 'I need help', 'we need help', 'send help', 'mayday'],
  ...[
    'au secours',
    'à l’aide',
    'alaide',
    'a laide',
    'aidez-moi',
    'aidez-nous',
    'besoin d’aide',
    'j’ai besoin d’aide',
  ],
  ...[
    'ayuda',
    'auxilio',
    'socorro',
    'ayúdame',
    'ayúdenme',
    'ayúdennos',
    'necesito ayuda',
    'necesitamos ayuda',
  ],
  ...['النجدة', 'النجده', 'نجدة', 'استغاثة', 'ساعدوني', 'ساعدونا', 'أنقذوني', 'أنقذونا', 'الحقوني'],
  ...['أحتاج مساعدة', 'أحتاج إلى مساعدة'],
]);

/** These count only alone: "Emergency services are here" is news. */
const NOUNS = joinPhrases(['emergency', 'aide', 'secours', 'urgence', 'emergencia', 'مساعدة', 'طوارئ']);

const OPENING_CALL = new RegExp(
  `^[^\\p{L}]*(?:(?:${LEAD_INS}) )*(?:(?:${CALLS})(?!\\p{L})|(?:${NOUNS})$)`,
  'u',
);
const SOS = /(?<![a-z])(?:s ?o ?s)+(?![a-z])|🆘/u;
/** With one level of nesting, since a reaction can quote a text that has a quotation in it. */
const QUOTATION = /“(?:[^“”]|“[^“”]*”)*”|„[^“”]*[“”]|«(?:[^«»]|«[^«»]*»)*»|"[^"]*"/gu;

/** Whether `text` starts with a call for help in any of our languages, or says SOS outside a quotation. */
export function isCallForHelp(text: string): boolean {
  // Someone who copies "SOS" from the instructions, with its quotation marks, quotes nobody.
  const ownWords = foldText(text.replace(QUOTATION, ' ')) || foldText(text);
  return [ownWords, collapseRepeats(ownWords)].some((words) => SOS.test(words) || OPENING_CALL.test(words));
}
