import { compact, intersection, uniq } from 'es-toolkit';
import { z } from 'zod';
import { supervisesTeam } from '../accounts/oversight';
import { TEAM_MANAGER_ROLES } from '../accounts/records';
import { defineCommand, getIdParam, type PredictionContext } from '../command-definition';
import { pinProofSchema } from '../emergencies/pins/commands';
import {
  createIdListSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  timestampInputSchema,
} from '../fields';
import { assemblyPointInputSchema } from '../places/commands';
import { ROLES } from '../viewer';
import { addAnswer } from './answers';
import { audienceSchema, getSoleTeamId, listAudienceTeamIds } from './audience';
import { undoMarks } from './marks';
import { ANSWERS, getResponseId } from './records';
import { createRequest, createVisitor } from './requests';
import { templateCommands } from './template-commands';
import { requestMessageSchema, requestWordsSchema } from './words';

export const MAX_REASON_LENGTH = 300;
export const MAX_ASSEMBLY_POINTS = 20;
export const MAX_LISTED_PEOPLE = 10_000;

const visitorParamsSchema = idParamsSchema.extend({ visitorId: idSchema });

const UPDATE_REQUEST_NAME = 'requests.update';
const closingSchema = z.object({ action: z.literal('close') });

const isClosingQueuedSchema = z
  .boolean()
  .optional()
  .describe(
    'The caller has already closed the request, in a write that will follow. Nobody is called to action',
  );

/** A long backlog takes several requests, so the server may not yet know that this write is outdated. */
function markQueuedClosing<Body>(body: Body, laterWrites: { command: string; body?: unknown }[]): Body {
  const isClosingQueued = laterWrites.some(
    (write) => write.command === UPDATE_REQUEST_NAME && closingSchema.safeParse(write.body).success,
  );
  return isClosingQueued ? { ...body, isClosingQueued } : body;
}

/** The teams of `userIds` that `user` manages, as far as the client knows. */
function predictTeamIds(
  userIds: string[],
  { user, getRecord }: Pick<PredictionContext<unknown, unknown, 'request'>, 'user' | 'getRecord'>,
): string[] {
  return uniq(userIds.flatMap((userId) => getRecord('user', userId)?.teamIds ?? [])).filter((teamId) =>
    supervisesTeam(user.id, getRecord('team', teamId)),
  );
}

const answerRequest = defineCommand({
  name: 'responses.answer',
  auditLabel: 'Answered a muster or check-in',
  actionLabels: { read: 'Read a notice' },
  summary: "Answer a request, or as a manager answer on a member's behalf",
  method: 'PUT',
  path: '/requests/:id/responses/:userId',
  params: idParamsSchema.extend({ userId: idSchema }),
  body: z.object({
    answer: z.enum(ANSWERS),
    assemblyPointId: idSchema.nullish(),
    reason: createTextSchema(0, MAX_REASON_LENGTH)
      .optional()
      .describe('Required to mark someone safe over their call for help'),
    seenHelpAt: timestampInputSchema
      .optional()
      .describe('The `at` of the call for help that `reason` responds to. Defaults to the current one'),
    followsOwnAnswer: z
      .boolean()
      .optional()
      .describe("This call for help was made after the person's earlier answers, however those are dated"),
  }),
  lane: 'safety',
  roles: ROLES,
  isOwnSafety: true,
  raisesAlarm: ({ answer }) => answer === 'help',
  recordType: 'response',
  getRecordId: (params) => getResponseId(params.id, params.userId),
  getAction: (body) => body.answer,
  predict({ current, params, body: input, user, issuedAt, getRecord }) {
    const request = getRecord('request', params.id);
    if (!request) return current;
    // A manager no longer holds the account of a former member; the board takes names from the roster.
    const subject = getRecord('user', params.userId) ?? { id: params.userId, displayName: '', teamIds: [] };
    const author = { userId: user.id, name: user.displayName };
    const rosterTeamIds = intersection(request.teamIds, subject.teamIds);
    const responseId = getResponseId(params.id, params.userId);
    return addAnswer(current, { responseId, request, subject, rosterTeamIds, author, input, issuedAt })
      .response;
  },
});

export const musterCommands = {
  ...templateCommands,
  sendRequest: defineCommand({
    name: 'requests.send',
    auditLabel: 'Sent a notice, check-in or muster',
    actionLabels: { muster: 'Started a muster', checkin: 'Sent a check-in', notice: 'Sent a notice' },
    summary:
      'Send a notice or a check-in, or start a muster, for teams or an area. Its active people become the roster',
    method: 'PUT',
    path: '/requests/:id',
    params: idParamsSchema,
    body: audienceSchema
      .safeExtend({
        ...requestWordsSchema.shape,
        listedUserIds: createIdListSchema(MAX_LISTED_PEOPLE)
          .default([])
          .describe(
            "Adds to `area` those whom the sender's device put on the board, wherever they are by now",
          ),
        expiresAt: timestampInputSchema.nullish().describe('When a notice ends'),
        assemblyPointIds: createIdListSchema(MAX_ASSEMBLY_POINTS).default([]),
        unsentAssemblyPoints: z
          .array(assemblyPointInputSchema.extend({ id: idSchema }))
          .max(MAX_ASSEMBLY_POINTS)
          .default([])
          .describe('Those of assemblyPointIds whose own write may still be queued in a slower lane'),
        drill: z.boolean().default(false),
        isClosingQueued: isClosingQueuedSchema,
      })
      .refine(({ kind, expiresAt }) => kind === 'notice' || !expiresAt, {
        path: ['expiresAt'],
        error: 'Only a notice can expire',
      }),
    lane: 'safety',
    roles: TEAM_MANAGER_ROLES,
    recordType: 'request',
    getRecordId: getIdParam,
    getAction: (body) => body.kind,
    amendBody: markQueuedClosing,
    predict({ current, params: { id }, body, user, issuedAt: createdAt, getRecord }) {
      const assemblyPoints = compact(
        body.assemblyPointIds.map((pointId) => getRecord('assemblyPoint', pointId)),
      );
      const teamIds = listAudienceTeamIds(body, predictTeamIds(body.listedUserIds, { user, getRecord }));
      const teamId = getSoleTeamId(body);
      return current ?? createRequest(user, { ...body, id, teamId, teamIds, assemblyPoints, createdAt });
    },
  }),
  sendIncidentCheckIn: defineCommand({
    name: 'requests.sendForIncident',
    auditLabel: 'Sent a check-in to people near an incident',
    summary:
      "Send a check-in about an incident to chosen people of the caller's teams, or add them to an open one",
    method: 'PUT',
    path: '/incidents/:id/check-ins/:requestId',
    params: idParamsSchema.extend({ requestId: idSchema }),
    body: z.object({
      message: requestMessageSchema,
      userIds: createIdListSchema(MAX_LISTED_PEOPLE).min(1),
      isClosingQueued: isClosingQueuedSchema,
    }),
    lane: 'safety',
    roles: TEAM_MANAGER_ROLES,
    recordType: 'request',
    getRecordId: (params) => params.requestId,
    amendBody: markQueuedClosing,
    predict({ current, params, body: { message, userIds }, user, issuedAt: createdAt, getRecord }) {
      if (current) return current;
      const teamIds = predictTeamIds(userIds, { user, getRecord });
      const { requestId: id, id: incidentId } = params;
      return createRequest(user, { id, kind: 'checkin', message, teamIds, incidentId, createdAt });
    },
  }),
  updateRequest: defineCommand({
    name: UPDATE_REQUEST_NAME,
    auditLabel: 'Reminded or closed a request',
    actionLabels: { close: 'Closed a muster, check-in or notice', remind: 'Sent a reminder' },
    summary: 'Close a request or withdraw a notice, or remind those who have not answered',
    method: 'PATCH',
    path: '/requests/:id',
    params: idParamsSchema,
    body: z.object({ action: z.enum(['close', 'remind']), isClosingQueued: isClosingQueuedSchema }),
    lane: 'safety',
    roles: TEAM_MANAGER_ROLES,
    recordType: 'request',
    getRecordId: getIdParam,
    getAction: (body) => body.action,
    amendBody: markQueuedClosing,
    predict({ current, body, issuedAt }) {
      if (!current || current.closedAt) return current;
      return body.action === 'close'
        ? { ...current, closedAt: issuedAt }
        : { ...current, remindedAt: issuedAt };
    },
  }),
  answerRequest,
  // Separate from `answerRequest`, because reading a PIN costs a step that a flood of answers should not pay.
  answerWithPin: defineCommand({
    ...answerRequest,
    name: 'responses.answerWithPin',
    auditLabel: 'Answered a muster or check-in with a PIN',
    summary: 'Answer a request with a PIN, which a caller who has PINs needs to end a call for help',
    path: '/requests/:id/responses/:userId/with-pin',
    body: answerRequest.body.extend(pinProofSchema.shape),
  }),
  undoMark: defineCommand({
    name: 'responses.undoMark',
    auditLabel: 'Undid marking someone safe',
    summary: "Undo a manager's mark of a member as safe. A call for help that it had ended opens again",
    method: 'DELETE',
    path: '/requests/:id/responses/:userId/mark',
    params: answerRequest.params,
    body: z.undefined(),
    lane: 'safety',
    roles: TEAM_MANAGER_ROLES,
    recordType: 'response',
    getRecordId: (params) => getResponseId(params.id, params.userId),
    predict({ current, params, user, issuedAt, getRecord }) {
      const request = getRecord('request', params.id);
      return current && request ? undoMarks(current, { request, managerId: user.id, at: issuedAt }) : current;
    },
  }),
  addVisitor: defineCommand({
    name: 'visitors.add',
    auditLabel: 'Added a visitor',
    summary: 'Record a visitor as present. Visitors are counted apart from the headcount',
    method: 'PUT',
    path: '/requests/:id/visitors/:visitorId',
    params: visitorParamsSchema,
    body: z.object({ name: nameSchema, assemblyPointId: idSchema.nullish() }),
    lane: 'safety',
    roles: TEAM_MANAGER_ROLES,
    recordType: 'visitor',
    getRecordId: (params) => params.visitorId,
    predict({ current, params, body, issuedAt, getRecord }) {
      const request = getRecord('request', params.id);
      return current ?? (request && createVisitor(params.visitorId, request, body, issuedAt));
    },
  }),
  removeVisitor: defineCommand({
    name: 'visitors.remove',
    auditLabel: 'Removed a visitor',
    summary: 'Remove a visitor from an open request',
    method: 'DELETE',
    path: '/requests/:id/visitors/:visitorId',
    params: visitorParamsSchema,
    body: z.undefined(),
    lane: 'safety',
    roles: TEAM_MANAGER_ROLES,
    recordType: 'visitor',
    getRecordId: (params) => params.visitorId,
    predict: () => undefined,
  }),
};
