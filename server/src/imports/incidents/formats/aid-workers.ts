import type { InvolvedParty, Severity } from '@safety/core/incidents/records';
import type { DefaultCategoryKey } from '../../../incidents/categories';
import { createField } from '../../../formats/sheets/columns';
import type { RowValues } from '../../../formats/sheets/field-mapping';
import { parseCount } from '../../../formats/values/numbers';
import { classifyCategory, classifyParty } from '../classification';
import {
  appendPlace,
  composeNotes,
  defineIncidentFormat,
  type IncidentDetails,
  type RowContext,
} from '../incident-format';

/** Most severe first. */
const HARMS = [
  { field: 'killed', severity: 5 },
  { field: 'kidnapped', severity: 4 },
  { field: 'wounded', severity: 4 },
  { field: 'detained', severity: 3 },
] as const;
const SEVERITY_WITHOUT_HARM: Severity = 2;

type HarmField = (typeof HARMS)[number]['field'];
type AttackValues = RowValues<HarmField | 'means' | 'actorType'>;

function classifyAttack(means: string, harmFields: HarmField[]): DefaultCategoryKey {
  if (harmFields.includes('kidnapped') || harmFields.includes('detained')) return 'abduction';
  return classifyCategory(means) ?? 'attackOnCivilians';
}

function classifyActor(actorType: string): InvolvedParty {
  return classifyParty(actorType) ?? (actorType ? 'other' : 'unknown');
}

/** Both data sets count the aid workers who were harmed, and name the means and the kind of attacker. */
function describeAttack(
  values: AttackValues,
  places: string[],
  { categories }: RowContext,
): Omit<IncidentDetails, 'notes'> {
  const harms = HARMS.map((harm) => ({
    ...harm,
    count: parseCount(values[harm.field], `people ${harm.field}`),
  })).filter(({ count }) => count > 0);
  const phrases = harms.map(({ field, count }, index) =>
    index === 0 ? `${count} aid ${count === 1 ? 'worker' : 'workers'} ${field}` : `${count} ${field}`,
  );
  return {
    title: appendPlace(phrases.join(', ') || 'Incident affecting aid workers', ...places),
    category: categories.getDefault(
      classifyAttack(
        values.means,
        harms.map(({ field }) => field),
      ),
    ),
    severity: harms[0]?.severity ?? SEVERITY_WITHOUT_HARM,
    parties: [classifyActor(values.actorType)],
  };
}

export const aidWorkerSecurityFormat = defineIncidentFormat({
  name: 'Aid Worker Security Database',
  sourceName: 'Aid Worker Security Database (Humanitarian Outcomes)',
  signature: ['Means of attack', 'Total killed', 'Total kidnapped'],
  fields: {
    killed: createField('Total killed'),
    kidnapped: createField('Total kidnapped'),
    wounded: createField('Total wounded'),
    detained: createField('Total detained'),
    means: createField('Means of attack'),
    attackContext: createField('Attack context'),
    setting: createField('Location'),
    actorType: createField('Actor type'),
    actorName: createField('Actor name'),
    motive: createField('Motive'),
    city: createField('City'),
    district: createField('District'),
    region: createField('Region'),
    country: createField('Country'),
    description: createField('Details'),
    verification: createField('Verified'),
  },
  readDetails: (values, context) => ({
    ...describeAttack(values, [values.city, values.district, values.region, values.country], context),
    notes: composeNotes(values.description, {
      'Means of attack': values.means,
      Context: values.attackContext,
      Setting: values.setting,
      'Type of attacker': values.actorType,
      Attacker: values.actorName,
      Motive: values.motive,
      'Verified by the source': values.verification,
    }),
  }),
});

export const insecurityInsightFormat = defineIncidentFormat({
  name: 'Insecurity Insight',
  sourceName: 'Insecurity Insight',
  signature: ['Reported Perpetrator', 'Aid Workers Killed'],
  fields: {
    killed: createField('Aid workers killed'),
    kidnapped: createField('Aid workers kidnapped'),
    wounded: createField('Aid workers injured'),
    detained: createField('Aid workers arrested'),
    means: createField('Weapon carried/used'),
    setting: createField('Location of incident'),
    actorType: createField('Reported perpetrator'),
    actorName: createField('Reported perpetrator name'),
    organization: createField('Organisation affected'),
    outcome: createField('Known kidnapping or arrest outcome'),
    precision: createField('Geo precision'),
    region: createField('Admin 1'),
    country: createField('Country'),
    description: createField('Event description'),
  },
  readDetails: (values, context) => ({
    ...describeAttack(values, [values.region, values.country], context),
    notes: composeNotes(values.description, {
      Weapon: values.means,
      Setting: values.setting,
      'Type of attacker': values.actorType,
      'Reported attacker': values.actorName,
      'Organization affected': values.organization,
      'Outcome of captivity': values.outcome,
      'Position precision': values.precision,
    }),
  }),
});
