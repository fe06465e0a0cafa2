import { GROUP_SCHEMA, USER_SCHEMA } from './names';
import { MAX_PAGE_SIZE } from './resources';

const CORE_URN = 'urn:ietf:params:scim:schemas:core:2.0';
const UNSUPPORTED = { supported: false };

export const SERVICE_PROVIDER_CONFIG = {
  schemas: [`${CORE_URN}:ServiceProviderConfig`],
  patch: { supported: true },
  filter: { supported: true, maxResults: MAX_PAGE_SIZE },
  bulk: { ...UNSUPPORTED, maxOperations: 0, maxPayloadSize: 0 },
  changePassword: UNSUPPORTED,
  sort: UNSUPPORTED,
  etag: UNSUPPORTED,
  authenticationSchemes: [
    { type: 'oauthbearertoken', name: 'Bearer token', description: 'An admin creates it in the console' },
  ],
};

export const RESOURCE_TYPES = Object.entries({ User: USER_SCHEMA, Group: GROUP_SCHEMA }).map(
  ([name, schema]) => ({
    schemas: [`${CORE_URN}:ResourceType`],
    id: name,
    name,
    endpoint: `/${name}s`,
    schema,
  }),
);

function describeAttribute(name: string, traits: object = {}): object {
  return {
    name,
    type: 'string',
    multiValued: false,
    required: false,
    caseExact: false,
    mutability: 'readWrite',
    returned: 'default',
    uniqueness: 'none',
    ...traits,
  };
}

const UNIQUE_NAME = { required: true, uniqueness: 'server' };

const CONTACT_LIST = {
  type: 'complex',
  multiValued: true,
  subAttributes: [
    describeAttribute('value'),
    describeAttribute('type'),
    describeAttribute('primary', { type: 'boolean' }),
  ],
};

export const SCHEMAS = [
  {
    schemas: [`${CORE_URN}:Schema`],
    id: USER_SCHEMA,
    name: 'User',
    description: 'User Account',
    attributes: [
      describeAttribute('userName', UNIQUE_NAME),
      describeAttribute('displayName'),
      describeAttribute('name', {
        type: 'complex',
        subAttributes: ['formatted', 'givenName', 'familyName'].map((name) => describeAttribute(name)),
      }),
      describeAttribute('active', { type: 'boolean' }),
      describeAttribute('preferredLanguage'),
      describeAttribute('emails', CONTACT_LIST),
      describeAttribute('phoneNumbers', CONTACT_LIST),
    ],
  },
  {
    schemas: [`${CORE_URN}:Schema`],
    id: GROUP_SCHEMA,
    name: 'Group',
    description: 'Team',
    attributes: [
      describeAttribute('displayName', UNIQUE_NAME),
      describeAttribute('members', {
        type: 'complex',
        multiValued: true,
        subAttributes: [
          describeAttribute('value', { mutability: 'immutable' }),
          describeAttribute('display', { mutability: 'readOnly' }),
        ],
      }),
    ],
  },
];
