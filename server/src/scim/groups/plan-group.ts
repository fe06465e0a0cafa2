import { createTextSchema, nameSchema } from '@safety/core/fields';
import { parseInput } from '@safety/core/problem';
import { isNil } from 'es-toolkit';
import { z } from 'zod';
import { createMatcher, findEqualValue } from '../protocol/filters';
import { createScimObjectSchema, findName } from '../protocol/names';
import type { Operation } from '../protocol/patch';

const memberIdSchema = z.string().toLowerCase();

/** Only `value` identifies a member; its `display` may be out of date. */
const memberIdsSchema = z.array(
  z.union([
    createScimObjectSchema({ value: memberIdSchema }).transform(({ value }) => value),
    memberIdSchema,
  ]),
);

const GROUP_FIELDS = { displayName: nameSchema, externalId: createTextSchema(0, 256).nullish() };
const groupAttributesSchema = createScimObjectSchema(GROUP_FIELDS);
export type GroupAttributes = z.output<typeof groupAttributesSchema>;

const groupSchema = createScimObjectSchema({ ...GROUP_FIELDS, members: memberIdsSchema.nullish() });

export interface GroupPlan {
  attributes: GroupAttributes;
  /** True to join the team and false to leave it, by user id. Anyone else stays as they are. */
  memberChanges: Map<string, boolean>;
}

/** A whole group, as the operations that produce it. What it leaves out stays as it is. */
export function parseGroup(body: unknown): { displayName: string; operations: Operation[] } {
  const group = parseInput(groupSchema, body);
  return {
    displayName: group.displayName,
    operations: Object.entries(group).map(([attribute, value]) => ({ op: 'replace', attribute, value })),
  };
}

function listFilteredIds({ filter }: Operation, memberIds: Set<string>): string[] {
  const namedId = findEqualValue(filter, 'value');
  if (namedId !== undefined) return [namedId.toLowerCase()];
  const isMatch = filter ? createMatcher(filter) : () => true;
  return [...memberIds].filter((value) => isMatch({ value }));
}

/** `directoryMemberIds` are the members that the directory added. Others leave only if an operation names them. */
export function planGroup(
  previous: GroupAttributes,
  directoryMemberIds: string[],
  operations: Operation[],
): GroupPlan {
  const attributes: Record<string, unknown> = { ...previous };
  const memberIds = new Set(directoryMemberIds);
  const memberChanges = new Map<string, boolean>();

  function setMembership(ids: string[], isMember: boolean): void {
    for (const id of ids) {
      memberChanges.set(id, isMember);
      if (isMember) memberIds.add(id);
      else memberIds.delete(id);
    }
  }

  for (const operation of operations) {
    const { op, attribute, filter, value } = operation;
    const field = findName(Object.keys(GROUP_FIELDS), attribute);
    if (field) attributes[field] = op === 'remove' ? null : value;
    if (!findName(['members'], attribute) || (operation.subAttribute && op !== 'remove')) continue;

    const sentIds = parseInput(memberIdsSchema, [value ?? []].flat());
    if (op === 'replace' || (op === 'remove' && (filter || isNil(value))))
      setMembership(listFilteredIds(operation, memberIds), false);
    setMembership(sentIds, op !== 'remove');
  }
  return { attributes: parseInput(groupAttributesSchema, attributes), memberChanges };
}
