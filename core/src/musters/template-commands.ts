import { z } from 'zod';
import { TEAM_MANAGER_ROLES } from '../accounts/records';
import { defineCommand, getIdParam } from '../command-definition';
import { idParamsSchema } from '../fields';
import { requestWordsSchema } from './words';

export const MAX_TEMPLATES = 100;

const sharedFields = {
  path: '/request-templates/:id',
  params: idParamsSchema,
  lane: 'routine',
  roles: TEAM_MANAGER_ROLES,
  recordType: 'requestTemplate',
  getRecordId: getIdParam,
} as const;

export const templateCommands = {
  saveTemplate: defineCommand({
    ...sharedFields,
    name: 'requestTemplates.save',
    auditLabel: 'Saved a message template',
    summary: `Save a request's words for every manager to use. An organization keeps up to ${MAX_TEMPLATES}`,
    method: 'PUT',
    body: requestWordsSchema,
    predict: ({ current, params: { id }, body, user }) => ({
      id,
      orgId: user.orgId,
      createdBy: user.id,
      ...current,
      ...body,
    }),
  }),
  deleteTemplate: defineCommand({
    ...sharedFields,
    name: 'requestTemplates.delete',
    auditLabel: 'Deleted a message template',
    summary: 'Delete a template, as its author or an admin',
    method: 'DELETE',
    body: z.undefined(),
    predict: () => undefined,
  }),
};
