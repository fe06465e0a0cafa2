export const RECORD_AUDIENCES = [['procedure', 'procedure', ['admin']]];

export async function createRecords({ admin, team }) {
  return { procedure: await admin.put(`/procedures/${team.id}/sos`, { steps: [{ text: 'Call the gate' }] }) };
}
