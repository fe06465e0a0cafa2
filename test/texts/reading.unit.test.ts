import { findPosition } from '@safety/core/texts/positions';
import { isCallForHelp } from '@safety/server/texts/calls-for-help';
import { parseCommand } from '@safety/server/texts/parse-command';
import { listPinCandidates, maskPins } from '@safety/server/texts/pins';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['OK', { verb: 'ok' }],
  [' o.k.! ', { verb: 'ok' }],
  ['Okay 123456', { verb: 'ok', code: '123456' }],
  ['123456 OK', { verb: 'ok', code: '123456' }],
  ['ok123 456', { verb: 'ok', code: '123456' }],
  ['\u200fOK ١٢٣٤٥٦', { verb: 'ok', code: '123456' }],
  ['OK ۱۲۳۴۵۶', { verb: 'ok', code: '123456' }],
  ['OK ১২৩৪৫০', { verb: 'ok', code: '123450' }],
  ['ＯＫ １２３４５６', { verb: 'ok', code: '123456' }],
  ['OK 4821', { verb: 'ok', pin: '4821' }],
  ['OK 123456 4821', { verb: 'ok', code: '123456', pin: '4821' }],
  ['OK 4821 123456', { verb: 'ok', code: '123456', pin: '4821' }],
  ['end 4821', { verb: 'end', pin: '4821' }],
  ['Fin', { verb: 'end' }],
  ['ACK 123456', { verb: 'ack', code: '123456' }],
  ['HELP 123456', { verb: 'help', code: '123456' }],
  ['NOT OK 123456', { verb: 'help', code: '123456' }],
  ['START 60 Water run, B2', { verb: 'start', minutes: 60, task: 'Water run, B2' }],
  ['start 45min market', { verb: 'start', minutes: 45, task: 'market' }],
  ['Start 30 home visit', { verb: 'start', minutes: 30, task: 'home visit' }],
  ['Début 2 heures tournée', { verb: 'start', minutes: 120, task: 'tournée' }],
  ['START ٣٠', { verb: 'start', minutes: 30 }],
  ['START', { verb: 'start' }],
  ['START 1.5 h', { verb: 'start' }],
  ['START 1h30', { verb: 'start' }],
  ['START 10:30 clinic', { verb: 'start' }],
])('"%s" is a command', (text, expected) => {
  expect(parseCommand(text)).toEqual(expected);
});

test.each([
  'pas ok 123456 je suis blessé',
  'OK 123456 but Amina is hurt',
  'not ok',
  'OK 👎',
  'OK 12345',
  'Liked “OK 123456”',
  'Start the car, they are coming',
  'Started bleeding',
  'the end',
  'HELP',
  '',
])('"%s" is no command', (text) => expect(parseCommand(text)).toBeNull());

test('a further word anywhere stops a text from being OK or END', () => {
  const words = fc.string({ unit: 'grapheme', minLength: 1 }).filter((word) => /\p{Lu}|\p{Ll}/u.test(word));
  const property = fc.property(
    fc.constantFrom('OK', 'OK 123456', '123456 OK 4821', 'END'),
    words,
    fc.nat(3),
    (command, word, index) => {
      expect(['ok', 'end']).not.toContain(
        parseCommand(command.split(' ').toSpliced(index, 0, word).join(' '))?.verb,
      );
    },
  );
  fc.assert(property, { seed: 17, numRuns: 500 });
});

test.each([
  'S.O.S',
  's o s',
  'sossos',
  '🆘',
  '"SOS"',
  'Men at the gate SOS',
  'Au secours',
  'À l’aide !',
  '¡Ayuda!',
  'Por favor ayúdenme',
  'النجدة',
  'أنقذوني من فضلكم',
  'need help',
  'Please Help!',
  'heeelp',
  '😱 help',
  'Emergency',
  'HELP car overturned at the bridge, do not call',
  'He said “stay down” SOS “now”',
])('"%s" calls for help', (text) => expect(isCallForHelp(text)).toBe(true));

test.each([
  'Arrived home, no help needed',
  'On my way to help',
  'Liked “SOS from Wes Worker”',
  'Liked "SOS from Wes Worker"',
  'A aimé « SOS de Wes Worker »',
  'Liked “Reply OK 123456 if you are safe, or HELP 123456.”',
  'Helpful, thanks',
  'Emergency services are here',
  'Todos esos casos',
  'We are being shot at',
])('"%s" does not call for help', (text) => expect(isCallForHelp(text)).toBe(false));

test.each([
  ['OK 4821', 'OK ****'],
  ['ok ٤ ٨ ٢ ١', 'ok * * * *'],
  ['OK 4822 thanks', 'OK **** thanks'],
  ['4822', '****'],
  ['all fine 4821 see you', 'all fine **** see you'],
  ['OK 48211', 'OK ****'],
  ['END 482', 'END ****'],
  ['OK 300 m from the gate', 'OK 300 m from the gate'],
  ['SOS room 1204', 'SOS room 1204'],
  ['all fine 48 21 thanks', 'all fine **** thanks'],
  ['4-8-2-1 all fine', '**** all fine'],
  ['gate 12 4821', 'gate 12 ****'],
  ['at -1.4821,36.4821', 'at -1.4821,36.4821'],
])('"%s" is stored as "%s" for someone whose PIN is 4821', (text, expected) => {
  expect(maskPins(text, ['4821'])).toBe(expected);
});

test.each([
  ['ok 48 21 all fine', '4821'],
  ['call 06 11 22 33 44 55 or 4821', '4821'],
])('"%s" is checked for the PIN %s', (text, pin) => expect(listPinCandidates(text)).toContain(pin));

test.each([
  ['here -1.28640, 36.81720', { lat: -1.2864, lng: 36.8172, stale: false }],
  ['https://maps.example/?q=-1.2864%2C36.8172', { lat: -1.2864, lng: 36.8172, stale: false }],
  ['~-1.28640,36.81720', { lat: -1.2864, lng: 36.8172, stale: true }],
  ['136.81720,36.81720', null],
])('the position in "%s" is %j', (text, expected) => expect(findPosition(text)).toEqual(expected));
