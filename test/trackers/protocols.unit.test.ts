import { Problem } from '@safety/core/problem';
import { dateReport } from '@safety/server/trackers/dated-report';
import { readFix, readTime } from '@safety/server/trackers/protocols/device-report';
import { readInreachReports } from '@safety/server/trackers/protocols/inreach';
import { readOsmandReports } from '@safety/server/trackers/protocols/osmand';
import { readTraccarReports } from '@safety/server/trackers/protocols/traccar';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const TIMESTAMP = '2030-03-04T08:00:00.000Z';
const TIME = Date.parse(TIMESTAMP);

test.each([
  [TIME / 1000, TIME],
  [String(TIME), TIME],
  [TIMESTAMP, TIME],
  ['2030-03-04T11:00:00.000+0300', TIME],
  ['2030-03-04 08:00:00', TIME],
  ['2030-03-04T11:00:00 03:00', TIME],
  [0, undefined],
  ['', undefined],
  ['yesterday', undefined],
])('readTime(%j) is %j', (value, expected) => {
  expect(readTime(value)).toBe(expected);
});

test.each([
  [0, 0],
  [91, 10],
  ['', '10'],
  [null, 10],
])('readFix(%j, %j) is no fix', (lat, lng) => {
  expect(readFix(lat, lng)).toBeUndefined();
});

describe('inReach', () => {
  const readEvent = (fields) =>
    readInreachReports({ Events: [{ imei: '1', timeStamp: TIME, ...fields }] })[0];

  test.each([
    [0, undefined],
    [4, 'sos'],
    [6, 'sos'],
    [7, 'cancel'],
    [10, undefined],
  ])('code %i is the alarm %j', (messageCode, expected) => {
    expect(readEvent({ messageCode }).alarm).toBe(expected);
  });

  test.each([
    [{ messageCode: 3, freeText: 'Late', transcription: 'By an hour' }, 'Late\nBy an hour'],
    [{ messageCode: 3, mediaType: 'image/avif' }, '[image/avif]'],
    [{ messageCode: 3099 }, '[preset 3099]'],
    [{ messageCode: 0, freeText: '' }, undefined],
  ])('%j has the text %j', (fields, expected) => {
    expect(readEvent(fields).text).toBe(expected);
  });

  test('a linked group has each of its IMEIs', () => {
    expect(readEvent({ imei: '1, 2' }).identifiers).toEqual(['1', '2']);
  });

  test('an SOS survives any value in its other fields', () => {
    const fieldNames = fc.constantFrom(
      'timeStamp',
      'point',
      'freeText',
      'transcription',
      'mediaType',
      'status',
    );
    fc.assert(
      fc.property(fc.dictionary(fieldNames, fc.jsonValue()), (fields) => {
        const report = readEvent({ ...fields, messageCode: 4 });
        expect(dateReport(report, undefined, TIME).alarm).toBe('sos');
      }),
    );
  });
});

describe('Traccar', () => {
  const device = { uniqueId: '7' };
  const position = {
    deviceTime: TIMESTAMP,
    fixTime: '2030-03-04T07:59:00.000+00:00',
    latitude: 1,
    longitude: 2,
    accuracy: 0,
    valid: true,
    attributes: { alarm: 'lowBattery,sos', batteryLevel: 40 },
  };

  test('a position has its own fix time, and an SOS among other alarms', () => {
    expect(readTraccarReports({ device, position })).toEqual([
      {
        identifiers: ['7'],
        time: TIME,
        fix: { lat: 1, lng: 2, accuracyM: null, time: TIME - 60_000 },
        batteryLevel: 0.4,
        alarm: 'sos',
      },
    ]);
  });

  test('an invalid position is no fix', () => {
    expect(readTraccarReports({ device, position: { ...position, valid: false } })[0].fix).toBeUndefined();
  });

  test('an alarm event without a position is an SOS', () => {
    const event = { type: 'alarm', eventTime: TIMESTAMP, attributes: { alarm: 'sos' } };
    expect(readTraccarReports({ device, event })).toMatchObject([{ alarm: 'sos', time: TIME }]);
  });

  test('an event about the connection is no report', () => {
    expect(readTraccarReports({ device, event: { type: 'deviceOffline' } })).toEqual([]);
  });
});

describe('OsmAnd', () => {
  test('a form may use deviceid and location', () => {
    expect(readOsmandReports({ deviceid: '7', location: '1,2', batt: '87', alarm: 'sos' })).toMatchObject([
      { identifiers: ['7'], fix: { lat: 1, lng: 2 }, batteryLevel: 0.87, alarm: 'sos' },
    ]);
  });

  test('-1 in JSON means unknown', () => {
    const location = {
      coords: { latitude: 1, longitude: 2, accuracy: -1 },
      battery: { level: -1 },
      extras: { alarm: 'sos' },
    };
    expect(readOsmandReports({ device_id: '7', location })).toEqual([
      { identifiers: ['7'], fix: { lat: 1, lng: 2, accuracyM: null }, alarm: 'sos' },
    ]);
  });

  test('a report without an id is refused', () => {
    expect(() => readOsmandReports({ lat: '1', lon: '2' })).toThrow(Problem);
  });
});

test('a report from the future is dated now', () => {
  const report = { identifiers: ['7'], time: TIME + 3_600_000, fix: { lat: 1, lng: 2, accuracyM: null } };
  expect(dateReport(report, undefined, TIME)).toMatchObject({ at: TIMESTAMP, position: { at: TIMESTAMP } });
});
