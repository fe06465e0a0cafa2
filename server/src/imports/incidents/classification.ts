import { severityNames } from '@safety/core/incidents/messages';
import { SEVERITIES, type InvolvedParty, type Severity } from '@safety/core/incidents/records';
import { LRUCache } from 'lru-cache';
import type { DefaultCategoryKey } from '../../incidents/categories';
import { quoteValue, RowError } from '../../formats/row-error';
import { parseDecimal } from '../../formats/values/numbers';
import { getNameKey } from '../../formats/values/text';

/** Patterns of folded text. The first that matches decides. */
type KeywordRules<Value> = [Value, RegExp][];

const CATEGORY_RULES: KeywordRules<DefaultCategoryKey> = [
  ['abduction', /\b(?:kidnap|abduct|hostage|detention|detain|arrest|enlevement|secuestro|detencion)/],
  [
    'armedClash',
    /\b(?:clash|battle|combat|cross ?fire|shelling|air ?strike|aerial|artillery|missile|rocket|mortar|affrontement|enfrentamiento)/,
  ],
  ['explosion', /\b(?:explosi|bomb|(?:land ?)?mines?\b|(?:s?vb|rc|sv|pb)?ieds?\b|uxo\b|grenade)/],
  [
    'crime',
    /\b(?:robbery|theft|burglar|carjack|loot|mugging|break.in|stolen|vol\b|braquage|cambriolage|robo\b|hurto)/,
  ],
  ['threat', /\b(?:threat|harass|intimidat|extortion|menace|amenaza|acoso)/],
  ['unrest', /\b(?:protest|riot|demonstrat|unrest|manifesta|emeute|disturbio)/],
  ['access', /\b(?:check ?point|road ?block|blockade|curfew|barrage|bloqueo)/],
  ['health', /\b(?:outbreak|epidemi|disease|cholera|ebola|illness|heart attack|medical emergency)/],
  [
    'attackOnCivilians',
    /\b(?:attack|assault|shooting|ambush|killing|murder|rape\b|violence|attaque|agression|embuscade|ataque|emboscada)/,
  ],
  ['accident', /\b(?:accident|crash|collision|near miss|rta\b)/],
  [
    'naturalHazard',
    /\b(?:earthquake|flood|storm|cyclone|hurricane|wildfire|landslide|volcan|inondation|seisme|inundacion|terremoto)/,
  ],
];

const PARTY_RULES: KeywordRules<InvolvedParty> = [
  ['criminal_group', /\b(?:crimin|cartel|gangs?\b|bandit|thie[fv]|robber|comando vermelho)/],
  [
    'armed_group',
    /\b(?:non.?state|nsa\b|armed (?:group|actor|men)|militia|rebel|insurgent|gunmen|opposition|groupe arme|grupo armado)/,
  ],
  ['other', /^(?:other|autre|otro|private ?security)/],
  [
    'security_forces',
    /\b(?:security force|polic|militar|army\b|armed forces|soldier|government|state\b|coalition|foreign forces|gendarm|forces de securite|fuerzas de seguridad)/,
  ],
  ['protesters', /\b(?:protest|rioter|demonstrator|manifestant)/],
  ['civilians', /\b(?:civil|community|resident|aid recipient|unaffiliated)/],
  ['unknown', /^(?:unknown|unidentified|no information|inconnu|desconocido)/],
];

/** "Sérieuse" and "Seria" mean what "Sérieux" and "Serio" do. */
const removeGenderEnding = (word: string): string => getNameKey(word).replace(/(?:se|x|e+|[aoة])$/, '');

const SEVERITIES_BY_OWN_NAME = new Map(
  SEVERITIES.flatMap((severity) =>
    Object.values(severityNames[severity]).map((name) => [removeGenderEnding(name), severity] as const),
  ),
);

/** The words of other scales. */
const SEVERITY_RULES: KeywordRules<Severity> = [
  [1, /^(?:very low|minimal|negligible|insignificant|info|tres faible|muy baj[ao])$/],
  [2, /^(?:low|faible|baj[ao])$/],
  [3, /^(?:medium|moyen(?:ne)?|medi[ao])$/],
  [4, /^(?:high|major|elevee?|alt[ao])$/],
  [5, /^(?:very high|extreme|catastrophic|muy alt[ao])$/],
];

const MAX_CLASSIFIED_LENGTH = 500;
const MAX_MEMOIZED_TEXTS = 100;

function matchKeywords<Value>(rules: KeywordRules<Value>, text: string): Value | undefined {
  const foldedText = getNameKey(text.replaceAll('_', ' '));
  return rules.find(([, pattern]) => pattern.test(foldedText))?.[0];
}

/** A file's rows repeat a few texts, and classifying one tries many patterns. */
function memoizeByText<Value>(classify: (text: string) => Value): (text: string) => Value {
  const cache = new LRUCache<string, { value: Value }>({ max: MAX_MEMOIZED_TEXTS });
  return (fullText) => {
    const text = fullText.slice(0, MAX_CLASSIFIED_LENGTH);
    const cached = cache.get(text);
    if (cached) return cached.value;
    const value = classify(text);
    cache.set(text, { value });
    return value;
  };
}

export const classifyCategory = memoizeByText((text) => matchKeywords(CATEGORY_RULES, text));

export const classifyParty = memoizeByText((text) => matchKeywords(PARTY_RULES, text));

const classifySeverity = memoizeByText((text) => {
  const number = parseDecimal(/^(?:level )?(\d)(?:[-–:.( ]+\p{L}|$)/iu.exec(text)?.[1] ?? text);
  return (
    SEVERITIES.find((level) => level === number) ??
    SEVERITIES_BY_OWN_NAME.get(removeGenderEnding(text)) ??
    matchKeywords(SEVERITY_RULES, text)
  );
});

/** Reads "4", "4.0", "4 - High", "High", or one of our own names in any of our languages. */
export function parseSeverity(text: string): Severity {
  const severity = classifySeverity(text);
  if (!severity)
    throw new RowError(
      `The severity ${quoteValue(text)} is neither 1 to 5 nor a word such as low, medium or high.`,
    );
  return severity;
}

export function getSeverityForDeaths(deathCount: number): Severity {
  if (deathCount >= 25) return 5;
  if (deathCount >= 5) return 4;
  return deathCount >= 1 ? 3 : 2;
}
