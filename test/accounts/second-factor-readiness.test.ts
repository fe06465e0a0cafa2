import { MAX_NAMED_PEOPLE } from '@safety/server/accounts/second-factor/readiness';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

test('Readiness names the first people who lack a required factor, staff first, and counts them all', async () => {
  const { scenario, admin, manager, worker } = await startStandardScenario();
  await scenario.querySql(`
    WITH copies AS (
      INSERT INTO users
      SELECT copy.* FROM users, generate_series(1, 30) AS number, jsonb_populate_record(users, jsonb_build_object(
        'id', md5(number::text)::uuid, 'email', number || '@copies.example', 'display_name', 'Abel ' || number)) AS copy
      WHERE users.id = '${worker.id}' RETURNING email, org_id, id)
    INSERT INTO credentials SELECT email, 'hash', org_id, id FROM copies`);
  await admin.patch('/org', { secondFactorRoles: ['worker', 'manager'] });

  const gaps = (await admin.get('/readiness')).gaps.filter(({ kind }) => kind === 'no_second_factor');

  expect(gaps).toHaveLength(MAX_NAMED_PEOPLE + 1);
  expect(gaps[0].id).toBe(manager.id);
  expect(gaps.at(-1).description).toContain('32 people in all');
});
