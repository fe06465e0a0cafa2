import { selectOpenRequests, selectOwnNotices } from '@safety/client/musters/selectors';
import { getTranslator } from '@safety/core/i18n';
import { canSaveAsTemplate, changeKind, createDraft, toRequestBody } from '@safety/core/musters/draft';
import { createRequest } from '@safety/core/musters/requests';
import { formatReach } from '@safety/core/musters/wording';
import { expect, test } from 'vitest';

const createMusterDraft = (fields = {}) => ({ ...createDraft('muster', ['team'], 'en'), ...fields });

test('a default message follows the kind', () => {
  expect(changeKind(createMusterDraft(), 'checkin', 'en').message).toBe('Please confirm that you are OK.');
});

test("the sender's own words survive a change of kind", () => {
  expect(changeKind(createMusterDraft({ message: 'Fire' }), 'notice', 'en')).toEqual({ kind: 'notice' });
});

test('a default message is sent in every language', () => {
  expect(toRequestBody(createMusterDraft(), 'en').translations.fr).toMatch(/^Rejoignez un point/);
});

test('an edited message is sent without the default translations or blank ones', () => {
  const draft = createMusterDraft({ message: 'Fire', translations: { fr: ' ', es: 'Fuego' } });
  expect(toRequestBody(draft, 'en').translations).toEqual({ es: 'Fuego' });
});

test('the hidden fields of another kind are not sent', () => {
  const draft = createMusterDraft({
    kind: 'checkin',
    urgent: true,
    expiresAt: '2030-01-01T00:00:00.000Z',
    assemblyPointIds: ['gate'],
  });
  const body = toRequestBody(draft, 'en');
  expect(body).toMatchObject({ urgent: false, assemblyPointIds: [] });
  expect(body).not.toHaveProperty('expiresAt');
});

test('words that a template already holds cannot be saved again', () => {
  const template = { kind: 'muster', message: 'Fire', translations: {}, urgent: false };
  const draft = createMusterDraft({ message: 'Fire ' });
  expect([canSaveAsTemplate(draft, [], 'en'), canSaveAsTemplate(draft, [template], 'en')]).toEqual([
    true,
    false,
  ]);
});

test('a count that the server has not confirmed claims nothing about reach', () => {
  expect(formatReach({ recipientCount: 3 }, getTranslator('en'))).toBe(
    '3 people · Who can be reached is not known yet',
  );
});

const USER = { id: 'wes', teamIds: ['team'] };
const createRecords = (fields, alerts = []) => ({
  requests: [
    {
      ...createRequest({ id: 'mia' }, { id: 'request', kind: 'muster', teamIds: ['team'], createdAt: '' }),
      ...fields,
    },
  ],
  responses: [],
  alerts,
});

test('a member sees a large muster before their own alert arrives', () => {
  expect(selectOpenRequests(USER, createRecords({ broadcastTeamIds: USER.teamIds }))).toHaveLength(1);
});

test('a manager outside its teams is not asked by a large muster', () => {
  expect(
    selectOpenRequests({ id: 'mia', teamIds: [] }, createRecords({ broadcastTeamIds: USER.teamIds })),
  ).toEqual([]);
});

test('a notice leaves an offline phone at its expiry', () => {
  const expiresAt = '2030-01-01T00:00:00.000Z';
  const records = createRecords({ kind: 'notice', expiresAt }, [{ kind: 'request', refId: 'request' }]);
  const countNotices = (offsetMs) => selectOwnNotices(USER, records, Date.parse(expiresAt) + offsetMs).length;
  expect([-1, 0].map(countNotices)).toEqual([1, 0]);
});
