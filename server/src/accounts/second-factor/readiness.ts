import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { isInDomains } from '@safety/core/sso/email-domains';
import { prepareStatement } from '../../database/connection';
import type { Engine } from '../../engine/engine';
import { defineGapKind, type GapTarget } from '../../engine/readiness-gaps';
import { readSsoOnlyDomains } from '../required-sso';

/** Requiring a factor of all workers leaves thousands without one, who would bury the gaps that delay help. */
export const MAX_NAMED_PEOPLE = 20;

/** Someone without a password signs in elsewhere, or not at all, and so is no gap. Workers come last. */
const LIST_PEOPLE_WITHOUT_USABLE_FACTOR = prepareStatement<
  GapTarget & { email: string; hasFactor: boolean }
>(`
  SELECT users.id, users.display_name AS name, credentials.email, sealed_secret IS NOT NULL AS "hasFactor"
  FROM users
  JOIN orgs ON orgs.org_id = users.org_id
  JOIN credentials ON (credentials.org_id, credentials.user_id) = (users.org_id, users.id)
  LEFT JOIN second_factors ON (second_factors.org_id, second_factors.user_id) = (users.org_id, users.id)
  WHERE users.org_id = $1 AND users.active AND password_hash IS NOT NULL
    AND CASE WHEN sealed_secret IS NULL THEN users.role = ANY (orgs.second_factor_roles)
      ELSE split_part(sealed_secret, '.', 1) <> ALL ($2) END
  ORDER BY users.role = 'worker', users.display_name`);

const createUnreadableFactorGaps = defineGapKind('unreadable_second_factor', ({ id, name }) => ({
  description: `${name} can sign in only with a recovery code, because the server's encryption key was lost`,
  remedy: { label: 'Reset two-step sign-in', path: `/people/${id}` },
}));

const createMissingFactorGaps = defineGapKind('no_second_factor', ({ id, name }) => ({
  description: `${name} has not set up the two-step sign-in that their role requires`,
  remedy: { label: 'Open their page', path: `/people/${id}` },
}));

function listMissingFactorGaps(orgId: string, people: GapTarget[]): ReadinessGap[] {
  const namedGaps = createMissingFactorGaps(people.slice(0, MAX_NAMED_PEOPLE));
  if (people.length <= MAX_NAMED_PEOPLE) return namedGaps;
  const total = people.length.toLocaleString('en');
  return [
    ...namedGaps,
    {
      kind: 'no_second_factor',
      id: orgId,
      name: 'Two-step sign-in',
      description: `${total} people in all have not set up two-step sign-in. The first ${MAX_NAMED_PEOPLE} are listed`,
      remedy: { label: 'Open People', path: '/people' },
    },
  ];
}

export async function listSecondFactorGaps(
  { database, secrets }: Engine,
  orgId: string,
): Promise<ReadinessGap[]> {
  const ssoOnlyDomains = await readSsoOnlyDomains(database, orgId);
  const rows = await database.runInOrgScope(orgId, (connection) =>
    connection.execute(LIST_PEOPLE_WITHOUT_USABLE_FACTOR, [orgId, secrets.keyIds]),
  );
  const people = rows.filter(({ email }) => !isInDomains(email, ssoOnlyDomains));
  return [
    ...createUnreadableFactorGaps(people.filter(({ hasFactor }) => hasFactor)),
    ...listMissingFactorGaps(
      orgId,
      people.filter(({ hasFactor }) => !hasFactor),
    ),
  ];
}
