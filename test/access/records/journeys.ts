import { planJourney } from '../../journeys/support';

export const RECORD_AUDIENCES = [['journey', 'journey', ['worker', 'otherResponder', 'manager']]];

export async function createRecords({ scenario, worker, otherResponder }) {
  const { journey } = await planJourney(scenario, worker, [worker, otherResponder]);
  return { journey };
}
