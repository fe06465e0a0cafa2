import { parseInput } from '@safety/core/problem';
import { clamp, pickBy } from 'es-toolkit';
import type { Filter } from 'scim2-parse-filter';
import { z } from 'zod';
import { MAX_FILTER_LENGTH, parseFilter } from './filters';
import { createScimObjectSchema, findName, removeSchemaPrefix } from './names';
import type { Operation } from './patch';

export const MAX_PAGE_SIZE = 1000;
const DEFAULT_PAGE_SIZE = 100;

export interface Resource {
  schemas: string[];
  id: string;
  meta: { resourceType: string; created?: string; lastModified?: string };
  [attribute: string]: unknown;
}

export interface ResourceQuery {
  filter?: Filter;
  offset: number;
  limit: number;
  isRequested: (attribute: string) => boolean;
}

export interface ResourcePage {
  totalCount: number;
  resources: Resource[];
}

/** The operations on one kind of resource. `create` resolves to the new resource's id. */
export interface ResourceService {
  list(orgId: string, query: ResourceQuery): Promise<ResourcePage>;
  get(orgId: string, id: string, query: ResourceQuery): Promise<Resource>;
  create(orgId: string, body: unknown): Promise<string>;
  replace(orgId: string, id: string, body: unknown): Promise<void>;
  patch(orgId: string, id: string, operations: Operation[]): Promise<void>;
  remove(orgId: string, id: string): Promise<void>;
}

/** A sub-attribute or filter in the list selects its whole attribute. */
const attributeListSchema = z
  .string()
  .max(MAX_FILTER_LENGTH)
  .transform((text) => text.split(',').map((path) => removeSchemaPrefix(path.trim()).replace(/[.[].*/, '')));

const querySchema = createScimObjectSchema({
  filter: z.string().max(MAX_FILTER_LENGTH).optional(),
  startIndex: z.coerce.number().int().default(1),
  count: z.coerce.number().int().default(DEFAULT_PAGE_SIZE),
  attributes: attributeListSchema.optional(),
  excludedAttributes: attributeListSchema.default([]),
});

export function parseQuery(query: object): ResourceQuery {
  const { filter, startIndex, count, attributes, excludedAttributes } = parseInput(querySchema, { ...query });
  return {
    filter: filter ? parseFilter(filter) : undefined,
    offset: Math.max(startIndex, 1) - 1,
    limit: clamp(count, 0, MAX_PAGE_SIZE),
    isRequested: (attribute) =>
      attributes ? Boolean(findName(attributes, attribute)) : !findName(excludedAttributes, attribute),
  };
}

export function formatResource(resource: Resource, collectionUrl: string, query: ResourceQuery): object {
  const { schemas, id, meta } = resource;
  const located: Record<string, unknown> = {
    ...resource,
    meta: { ...meta, location: `${collectionUrl}/${id}` },
  };
  return { schemas, id, ...pickBy(located, (_value, attribute) => query.isRequested(attribute)) };
}

export function formatList(resources: object[], totalResults = resources.length, offset = 0): object {
  return {
    schemas: ['urn:ietf:params:scim:api:messages:2.0:ListResponse'],
    totalResults,
    startIndex: offset + 1,
    itemsPerPage: resources.length,
    Resources: resources,
  };
}
