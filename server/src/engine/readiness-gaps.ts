import type { ReadinessGap } from '@safety/core/emergencies/endpoints';

export type GapTarget = Pick<ReadinessGap, 'id' | 'name'>;

/** Returns a function that makes a gap of this kind for each target. The wording is English, like the console. */
export function defineGapKind(
  kind: string,
  describeGap: (target: GapTarget) => Pick<ReadinessGap, 'description' | 'remedy'>,
): (targets: GapTarget[]) => ReadinessGap[] {
  return (targets) => targets.map(({ id, name }) => ({ kind, id, name, ...describeGap({ id, name }) }));
}

/** For `defineGapKind`. `subject` names a secret whose key is lost, and `path` is where it is entered again. */
export function describeUnreadableSecret(
  subject: string,
  path: string,
): Pick<ReadinessGap, 'description' | 'remedy'> {
  return {
    description: `${subject} cannot be read, because the server's encryption key was lost`,
    remedy: { label: 'Enter it again', path },
  };
}
