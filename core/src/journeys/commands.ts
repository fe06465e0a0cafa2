import { defineCommand, getIdParam } from '../command-definition';
import { idParamsSchema } from '../fields';
import { ROLES } from '../viewer';
import { createJourney, journeyInputSchema, replacePlan } from './plan';
import { applyJourneyUpdate, journeyUpdateSchema } from './transitions';

const JOURNEY_TARGET = {
  path: '/journeys/:id',
  params: idParamsSchema,
  // The plan shares the lane of its departure, which must not overtake it.
  lane: 'safety',
  isOwnSafety: true,
  roles: ROLES,
  recordType: 'journey',
  getRecordId: getIdParam,
} as const;

export const journeyCommands = {
  planJourney: defineCommand({
    ...JOURNEY_TARGET,
    name: 'journeys.plan',
    auditLabel: 'Planned a journey',
    summary: 'Plan a journey, or change the plan of one that has not left. It is watched from its departure',
    method: 'PUT',
    body: journeyInputSchema,
    predict({ current, params, body, user, getRecord }) {
      const journey = current
        ? replacePlan(current, body)
        : createJourney({ ...params, orgId: user.orgId }, body);
      if (!journey || journey === current) return current;
      const userNames = body.userIds.map(
        (id) => getRecord('user', id)?.displayName ?? current?.userNames[current.userIds.indexOf(id)] ?? '',
      );
      return { ...journey, userNames };
    },
  }),
  updateJourney: defineCommand({
    ...JOURNEY_TARGET,
    name: 'journeys.update',
    auditLabel: 'Updated a journey',
    actionLabels: {
      approve: 'Approved a journey',
      depart: 'Reported a journey’s departure',
      check_in: 'Checked a journey in',
      delay: 'Reported a journey’s delay',
      finish: 'Finished a journey',
      cancel: 'Cancelled a journey',
    },
    summary: 'Approve a journey, or report on it as a traveller or for the travellers',
    method: 'PATCH',
    body: journeyUpdateSchema,
    getAction: (body) => body.action,
    predict({ current, body, user, issuedAt: at }) {
      const act = { by: { userId: user.id, name: user.displayName }, at, receivedAt: at };
      return current && (applyJourneyUpdate(current, body, act) ?? current);
    },
  }),
};
