import { MAX_DOCUMENT_ENTRIES } from '@safety/server/hazards/formats/read-document';
import { describe, expect, test } from 'vitest';
import {
  buildCapInfo,
  buildEarthquake,
  buildGdacsItem,
  formatAtom,
  formatCapAlert,
  formatCapCancellation,
  formatRss,
  formatUsgs,
  getPastTimestamp,
  readEntries,
  readHazard,
} from './fixtures';

describe('USGS', () => {
  test('a feature gives the position, time and source', async () => {
    expect(await readHazard(formatUsgs(buildEarthquake({ lat: -1, lng: 36 })))).toMatchObject({
      title: 'Earthquake near Nairobi',
      notes: 'Earthquake of magnitude 5.4 at a depth of 10 km.',
      category: 'naturalHazard',
      lat: -1,
      lng: 36,
      occurredAt: getPastTimestamp(5),
      source: { name: 'USGS', externalId: 'us1' },
    });
  });

  test.each([
    [{ mag: null }, 1],
    [{ mag: 3.9 }, 1],
    [{ mag: 4 }, 2],
    [{ mag: 7.1, alert: 'green' }, 5],
    [{ mag: 5.9, alert: 'red' }, 5],
  ])('%j has severity %i', async (properties, severity) => {
    expect(await readHazard(formatUsgs(buildEarthquake(properties)))).toMatchObject({ severity });
  });

  test('a faulty feature is rejected without the others', async () => {
    const entries = await readEntries(
      formatUsgs({ ...buildEarthquake(), geometry: null }, buildEarthquake()),
    );
    expect(entries).toMatchObject([
      { reason: 'The field "geometry" is missing.' },
      { message: { hazard: {} } },
    ]);
  });

  test('a link that is not a web address is dropped', async () => {
    const { source } = await readHazard(formatUsgs(buildEarthquake({ url: 'javascript:void(0)' })));
    expect(source.url).toBeNull();
  });
});

describe('GDACS', () => {
  test('a current event is in force through the day after its latest observation', async () => {
    expect(await readHazard(`\uFEFF${formatRss(buildGdacsItem())}`)).toMatchObject({
      severity: 4,
      lat: -19.4,
      lng: 59.8,
      occurredAt: '2030-03-01T12:00:00.000Z',
      inForceUntil: '2030-03-06T00:00:00.000Z',
      source: { name: 'GDACS', externalId: 'TC42' },
    });
  });

  test.each([{ 'gdacs:iscurrent': 'false' }, { 'gdacs:eventtype': 'EQ' }])(
    '%j is not in force',
    async (fields) => {
      expect(await readHazard(formatRss(buildGdacsItem(fields)))).toMatchObject({ inForceUntil: null });
    },
  );
});

describe('CAP', () => {
  test('version 1.1 with a namespace prefix reads like version 1.2', async () => {
    const prefixed = formatCapAlert()
      .replace(/<(\/?)/g, '<$1cap:')
      .replace('xmlns', 'xmlns:cap')
      .replace('cap:1.2', 'cap:1.1');
    expect(await readHazard(prefixed)).toEqual(await readHazard(formatCapAlert()));
  });

  test.each([{ status: 'Test' }, { status: 'Exercise' }, { status: 'Draft' }, { msgType: 'Ack' }])(
    '%j is left out',
    async (header) => {
      expect(await readEntries(formatCapAlert({}, header))).toEqual([
        { note: expect.stringContaining('Left out') },
      ]);
    },
  );

  test.each([
    ['no geometry', formatCapAlert({ area: null })],
    ['10000 HTML tags', formatCapAlert({ description: '&lt;p>'.repeat(10_000) })],
    ['fewer than 3 distinct points', formatCapAlert({ area: { polygon: '1,1 2,2 1,1' } })],
    [
      '"120,30", which is not "latitude,longitude"',
      formatCapAlert({ area: { polygon: '120,30 121,30 121,31' } }),
    ],
    ['radius', formatCapAlert({ area: { circle: '1,36' } })],
    ['"sent" is not a time with a time zone', formatCapAlert({}, { sent: '2030-03-04T07:00:00' })],
    ['"status" is missing', formatCapAlert({}, { status: null })],
    ['no "references"', formatCapCancellation({ references: null })],
  ])('a faulty alert is rejected with: %s', async (cause, text) => {
    expect(await readEntries(text)).toMatchObject([{ reason: expect.stringContaining(cause) }]);
  });

  test('an alert is decoded as its declaration says', async () => {
    const text = `<?xml version="1.0" encoding="ISO-8859-1"?>${formatCapAlert({ headline: 'Tempête' })}`;
    expect(await readHazard(Buffer.from(text, 'latin1'))).toMatchObject({ title: 'Tempête' });
  });

  test('English is preferred among several languages', async () => {
    const info = [
      buildCapInfo({ language: 'fr-FR', headline: 'Alerte crue' }),
      buildCapInfo({ language: 'en-GB' }),
    ];
    expect(await readHazard(formatCapAlert({}, { info }))).toMatchObject({ title: 'Flood warning' });
  });

  test('several info blocks give one hazard with every area and the highest severity', async () => {
    const info = [
      buildCapInfo(),
      buildCapInfo({ severity: 'Extreme', headline: 'Dam failure', area: { circle: '5,35 10' } }),
    ];
    const hazard = await readHazard(formatCapAlert({}, { info }));
    expect([hazard.title, hazard.severity, hazard.area.length]).toEqual(['Dam failure', 5, 2]);
  });

  test('an all-clear ends the hazard when it is sent', async () => {
    expect(await readHazard(formatCapAlert({ responseType: 'AllClear' }))).toMatchObject({
      title: 'All clear: Flood warning',
      inForceUntil: getPastTimestamp(60),
    });
  });

  test('an all-clear for one area leaves the other in force', async () => {
    const info = [buildCapInfo({ responseType: 'AllClear', area: { circle: '5,35 10' } }), buildCapInfo()];
    expect(await readHazard(formatCapAlert({}, { info }))).toEqual(await readHazard(formatCapAlert()));
  });

  test.each([
    ['Level: high&lt;br /&gt;Leave now', 'Level: high\nLeave now'],
    ['Gusts &lt;60 km/h, rain &gt;25 mm', 'Gusts <60 km/h, rain >25 mm'],
  ])('the description %j becomes plain text', async (description, expected) => {
    expect((await readHazard(formatCapAlert({ description }))).notes).toContain(expected);
  });

  test('an alert inside an Atom entry needs no link', async () => {
    expect(await readHazard(formatAtom({ content: formatCapAlert() }))).toMatchObject({
      title: 'Flood warning',
    });
  });

  test("an Atom entry's CAP link is preferred to its web page", async () => {
    const entry = '<link href="/page"/><link rel="related" type="application/cap+xml" href="/alert"/>';
    expect(await readEntries(formatAtom(entry))).toMatchObject([{ link: { url: '/alert' } }]);
  });
});

test.each([
  ['empty', ' '],
  ['neither XML nor GeoJSON', 'name,lat,lng'],
  ['a web page', '<!DOCTYPE html><title>Sign in</title>'],
  ['no alert or feed', '<kml/>'],
  ['not a list of USGS earthquakes', formatUsgs({ type: 'Feature', properties: { name: 'Office' } })],
  ['JSON is damaged', formatUsgs(buildEarthquake()).slice(0, -10)],
  ['damaged or incomplete XML', formatCapAlert().slice(0, -10)],
  ['not UTF-8', Buffer.from(formatCapAlert({ headline: 'Tempête' }), 'latin1')],
  ['undefined entity', `<!DOCTYPE alert [<!ENTITY name "text">]>${formatCapAlert({ headline: '&name;' })}`],
  ['nested more than', '<a>'.repeat(1000)],
  ['tags or more', '<a/>'.repeat(300_000)],
  ['more than 5000 entries', formatRss(...Array(MAX_DOCUMENT_ENTRIES + 1).fill(''))],
])('a document is refused with: %s', async (cause, text) => {
  await expect(readEntries(text)).rejects.toThrow(cause);
});
