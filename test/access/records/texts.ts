import { RESPONDERS } from '../callers';

export const RECORD_AUDIENCES = [
  ['text', 'emergencyText', RESPONDERS],
  ['text', 'strangerText', ['admin', ...RESPONDERS]],
  ['textThread', 'strangerThread', ['admin', ...RESPONDERS]],
];

export async function createRecords({ scenario, admin, worker }) {
  const { path } = await admin.post('/channels/inbound-sms');
  await scenario.request('POST', path, { from: worker.user.phone, text: 'Behind the wall' });
  await scenario.request('POST', path, { from: '+254722000003', text: 'Cheap loans' });
  const [emergencyText, strangerText] = await scenario.querySql(
    'SELECT id, thread_id FROM texts ORDER BY text',
  );
  return { emergencyText, strangerText, strangerThread: { id: strangerText.thread_id } };
}
