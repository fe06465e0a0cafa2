import { planJourney } from '../../journeys/support';

export const RECORD_AUDIENCES = [['journey', 'journey', ['worker', 'otherWorker', 'manager', 'otherManager']]];

export async function createRecords({ scenario, worker, otherWorker }) {
  const { journey } = await planJourney(scenario, worker, [worker, otherWorker]);
  return { journey };
}
