import { difference, omit, union, without } from 'es-toolkit';
import type { AffectedPerson, Case, CaseAction, CaseEntry } from './records';

export type CaseOrigin = Pick<Case, 'id' | 'orgId' | 'kind' | 'reporterId' | 'openedAt'>;

export function createEmptyCase({ id, orgId, kind, reporterId, openedAt }: CaseOrigin): Case {
  return {
    id,
    orgId,
    kind,
    reporterId,
    openedAt,
    title: '',
    memberIds: [],
    excludedIds: [],
    links: [],
    people: [],
    actions: [],
    closure: null,
    entryCount: 0,
    updatedAt: openedAt,
    deadlineAt: null,
  };
}

function changeAction({ actions }: Case, actionId: string, changes: Partial<CaseAction>): Partial<Case> {
  return { actions: actions.map((action) => (action.id === actionId ? { ...action, ...changes } : action)) };
}

/** Their open actions lose their owner, so that the remaining members see that nobody is on them. */
function removeMember({ memberIds, actions }: Case, userId: string): Partial<Case> {
  return {
    memberIds: without(memberIds, userId),
    actions: actions.map((action) =>
      action.ownerId === userId && !action.doneAt ? { ...action, ownerId: null } : action,
    ),
  };
}

export function getChanges(record: Case, { event, at }: Pick<CaseEntry, 'event' | 'at'>): Partial<Case> {
  switch (event.type) {
    case 'opened':
    case 'renamed':
      return { title: event.title };
    case 'addressed':
      return {
        memberIds: union(record.memberIds, event.handlerIds),
        excludedIds: difference(union(record.excludedIds, event.excludedIds), event.handlerIds),
      };
    case 'member_added':
      return { memberIds: union(record.memberIds, [event.userId]) };
    case 'member_removed':
      return removeMember(record, event.userId);
    case 'linked':
      return { links: [...record.links, event.link] };
    case 'unlinked':
      return { links: record.links.filter(({ id }) => id !== event.link.id) };
    case 'person_added':
      return {
        people: [...record.people, { id: event.personId, name: event.name, status: null, statusAt: null }],
      };
    case 'status_set': {
      // The status that was set last counts, whenever it arrives.
      const isSuperseded = ({ id, statusAt }: AffectedPerson): boolean =>
        id === event.personId && (statusAt ?? at) <= at;
      return {
        people: record.people.map((person) =>
          isSuperseded(person) ? { ...person, status: event.status, statusAt: at } : person,
        ),
      };
    }
    case 'person_removed':
      return { people: record.people.filter(({ id }) => id !== event.personId) };
    case 'action_added': {
      const { actionId: id, title, ownerId, dueAt } = event;
      return { actions: [...record.actions, { id, title, ownerId, createdAt: at, dueAt, doneAt: null }] };
    }
    case 'action_changed':
      return changeAction(record, event.actionId, omit(event, ['type', 'actionId']));
    case 'action_completed':
      return changeAction(record, event.actionId, { doneAt: at });
    case 'action_reopened':
      return changeAction(record, event.actionId, { doneAt: null });
    case 'closed':
      return { closure: { cause: event.cause, lessons: event.lessons, at } };
    case 'reopened':
      return { closure: null };
    case 'note':
    case 'message':
    case 'photo':
    case 'redacted':
      return {};
  }
}

export function applyEntry(record: Case, entry: CaseEntry): Case {
  return {
    ...record,
    ...(!entry.isCoerced && getChanges(record, entry)),
    entryCount: record.entryCount + 1,
    updatedAt: entry.receivedAt,
  };
}

/** The case as it would be if `entries` were all of its entries. */
export function replayEntries(origin: CaseOrigin, entries: readonly CaseEntry[]): Case {
  return entries.reduce(applyEntry, createEmptyCase(origin));
}
