import type { Formatter } from '../formatting';
import { formatWritesText, type PrefillContext } from './prefilled-texts';
import type { TextedWrite } from './signed-texts';
import { journeyCommands } from '../journeys/commands';
import { journeyTextMessages as messages } from '../journeys/messages';
import type { Journey } from '../journeys/records';

const { updateJourney } = journeyCommands;

/**
 * `queuedWrites` are those to the journey, oldest first. Empty if there are none. A plan is too long for a
 * signed code, so an unsent one is written out for a person to read.
 */
export function formatJourneyText(
  { id, title, waypoints, receivedAt }: Journey,
  queuedWrites: TextedWrite[],
  context: PrefillContext & Pick<Formatter, 'formatTime'>,
): string {
  const { t, name, formatTime } = context;
  if (receivedAt === null) {
    const route = waypoints.map((waypoint) => `${waypoint.name} ${formatTime(waypoint.dueAt)}`).join(', ');
    return t(messages.unsentPlan, { name, route });
  }
  const writes = queuedWrites.filter(({ command }) => command === updateJourney.name);
  return writes.length > 0
    ? formatWritesText(t(messages.report, { name, title }), { targetId: id, writes }, context)
    : '';
}
