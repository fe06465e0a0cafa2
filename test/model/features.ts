/**
 * Each file in `features/` exports a `FEATURE` with any of:
 * - `actions`: entries like those of `ACTIONS`.
 * - `setUp(world)`: runs before the first step.
 * - `checkStep({world, before, after})` and `checkHistory({world, after})`: generators, which may be async, of
 *   a sentence for each violation, such as "6 Kept: a note was lost".
 * - `workerAlertKinds`: the alerts that it can raise for a worker.
 */
export const FEATURES = Object.values(import.meta.glob('./features/*.ts', { eager: true })).map(
  ({ FEATURE }) => FEATURE,
);

export async function listFeatureViolations(checkName, step) {
  const violations = [];
  for (const feature of FEATURES) {
    for await (const violation of feature[checkName]?.(step) ?? []) violations.push(violation);
  }
  return violations;
}
