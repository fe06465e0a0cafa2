import { createLineFeature, createPointFeature, toLngLat } from '@safety/core/maps/geojson';
import { handleMapPress } from '@safety/core/maps/selection';
import { expect, test } from 'vitest';

const PRESSED_POINT = { lat: 0, lng: 30 };
const DISTANT_POINT = { lat: 1, lng: 31 };

/** Presses a map that has `features` under the finger. */
async function pressFeatures(features) {
  const cameraMoves = [];
  const map = { queryFeatures: async () => features, moveCamera: (camera) => cameraMoves.push(camera) };
  const selection = await new Promise((onSelect, onError) =>
    handleMapPress(map, { lngLat: toLngLat(PRESSED_POINT), pixel: [0, 0] }, { onSelect, onError }),
  );
  return { selection, cameraMoves };
}

test('a press on empty map selects nothing', async () => {
  expect(await pressFeatures([])).toEqual({ selection: null, cameraMoves: [] });
});

test('an emergency wins over a nearer marker', async () => {
  const { selection } = await pressFeatures([
    createPointFeature(PRESSED_POINT, { kind: 'poi', id: 'office' }),
    createPointFeature(DISTANT_POINT, { kind: 'emergency', id: 'sos' }),
  ]);
  expect(selection).toEqual({ kind: 'emergency', ids: ['sos'] });
});

test('a marker wins over the outline that it stands on', async () => {
  const { selection } = await pressFeatures([
    createLineFeature([PRESSED_POINT, DISTANT_POINT], { kind: 'geofence', id: 'compound' }),
    createPointFeature(PRESSED_POINT, { kind: 'poi', id: 'gate' }),
  ]);
  expect(selection).toEqual({ kind: 'poi', ids: ['gate'] });
});

test('places at one spot are selected together', async () => {
  const ids = ['office', 'store'];
  const { selection } = await pressFeatures(
    ids.map((id) => createPointFeature(PRESSED_POINT, { kind: 'poi', id })),
  );
  expect(selection).toEqual({ kind: 'poi', ids });
});

test('the map zooms in on places that overlap only at this zoom', async () => {
  const result = await pressFeatures([
    createPointFeature(PRESSED_POINT, { kind: 'poi', id: 'office' }),
    createPointFeature(DISTANT_POINT, { kind: 'poi', id: 'store' }),
  ]);
  expect(result).toMatchObject({ selection: null, cameraMoves: [{ bounds: [30, 0, 31, 1] }] });
});
