import { placeAlertMessages } from '@safety/core/places/alert-messages';
import { createDisplayTranslator, isolateOppositeText } from '@safety/core/text-direction';
import { expect, test } from 'vitest';

const revealIsolates = (text) =>
  text.replaceAll('\u2066', 'L[').replaceAll('\u2067', 'R[').replaceAll('\u2069', ']');

test.each([
  ['3 men stopped us. Call +254 700 123456!', 'rtl', 'L[3 men stopped us. Call +254 700 123456!]'],
  ['3 men stopped us.', 'ltr', '3 men stopped us.'],
  ['ابقوا بعيدًا!', 'ltr', 'R[ابقوا بعيدًا!]'],
  ['SOS طلب مساعدة', 'rtl', 'SOS طلب مساعدة'],
  ['2 trucks.\nخطر', 'rtl', 'L[2 trucks.]\nخطر'],
  ['خطر · 2 trucks', 'rtl', 'خطر · L[2 trucks]'],
  ['12:30', 'rtl', '12:30'],
])('%j in %s text is shown as %j', (text, direction, expected) => {
  expect(revealIsolates(isolateOppositeText(text, direction))).toBe(expected);
});

test('an Arabic sentence stays right to left around long Latin names', () => {
  const values = { personName: 'Wesley Worker', subject: '4th Avenue depot', geofenceEventKind: 'enter' };
  const title = createDisplayTranslator('ar')(placeAlertMessages.title, values);
  expect(revealIsolates(isolateOppositeText(title, 'rtl'))).toBe(
    'L[Wesley Worker]: دخول إلى L[4th Avenue depot]',
  );
});
