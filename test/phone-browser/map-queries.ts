import { CLUSTER_LAYER_ID, PIN_LAYER_ID } from '@safety/core/maps/incident-layers';
import { MARKER_LAYER_ID } from '@safety/core/maps/overlay';
import { sortBy, uniqBy } from 'es-toolkit';
import { expect } from './support/expect';

// These read the topmost visible map. It renders asynchronously, so wrap each query in `expect.poll`.

const locateMap = (phone) => phone.page.locator('.maplibregl-map').filter({ visible: true }).last();

/** Every feature on screen, with its layer and, if its icon has loaded, the icon's name. */
export function queryRenderedFeatures(phone) {
  const query = locateMap(phone).evaluate(async ({ map }) => {
    while (map && !map.loaded()) await new Promise(requestAnimationFrame);
    return (map?.queryRenderedFeatures() ?? []).map(({ layer, properties }) => {
      const imageName = layer.layout?.['icon-image']?.name;
      return {
        layerId: layer.id,
        properties,
        image: imageName && map.hasImage(imageName) ? imageName : null,
      };
    });
  });
  // A query throws while a tile is being replaced, and Playwright's poll does not retry after an error.
  return query.catch((error) => (error.message.includes('Out of bounds') ? [] : Promise.reject(error)));
}

export async function queryLayer(phone, layerId) {
  return (await queryRenderedFeatures(phone)).filter((feature) => feature.layerId === layerId);
}

/** The rest of the name of each image with `prefix`, in the order of the layers' ids. */
function listImageSuffixes(features, prefix) {
  const matches = features.filter(({ image }) => image?.startsWith(prefix));
  const matchPerLayer = uniqBy(matches, ({ layerId }) => layerId);
  return sortBy(matchPerLayer, ['layerId']).map(({ image }) => image.slice(prefix.length));
}

/** The features of every layer that share `key` with a feature of `layerId`, one group per value. */
async function queryFeatureGroups(phone, layerId, key) {
  const features = await queryRenderedFeatures(phone);
  const values = features
    .filter((feature) => feature.layerId === layerId)
    .map(({ properties }) => properties[key]);
  return [...new Set(values)].map((value) => features.filter(({ properties }) => properties[key] === value));
}

/** Each incident pin as `{ id, severity, parties }`, read from the images that are drawn. */
export async function queryPins(phone) {
  return (await queryFeatureGroups(phone, PIN_LAYER_ID, 'id')).map((features) => ({
    id: features[0].properties.id,
    severity: Number(listImageSuffixes(features, 'pin-')[0]),
    parties: listImageSuffixes(features, 'party-'),
  }));
}

/** Each cluster as `{ count, severity }`, read from the images that are drawn. */
export async function queryClusters(phone) {
  return (await queryFeatureGroups(phone, CLUSTER_LAYER_ID, 'cluster_id')).map((features) => ({
    count: Number(listImageSuffixes(features, 'digit-').reverse().join('')),
    severity: Number(listImageSuffixes(features, 'badge-')[0]),
  }));
}

/** The sorted icon names of the places and people on screen. */
export async function queryMarkerImages(phone) {
  return (await queryLayer(phone, MARKER_LAYER_ID)).map(({ image }) => image).sort();
}

export function getMapCamera(phone) {
  return locateMap(phone).evaluate(({ map }) => map && { ...map.getCenter(), zoom: map.getZoom() });
}

export async function waitForMapIdle(phone) {
  const isIdle = ({ map }, layerId) => Boolean(map?.getLayer(layerId) && map.loaded() && !map.isMoving());
  await expect.poll(() => locateMap(phone).evaluate(isIdle, PIN_LAYER_ID)).toBe(true);
}

/** The basemap's arrival redraws the overlay, so wait for it before pressing a marker. */
export async function waitForBasemap(phone) {
  await expect.poll(() => queryLayer(phone, 'world-sea')).not.toEqual([]);
  await waitForMapIdle(phone);
}

export async function moveMap(phone, { lat, lng }, zoom) {
  await waitForMapIdle(phone);
  await locateMap(phone).evaluate(({ map }, camera) => void map.jumpTo(camera), { center: [lng, lat], zoom });
  await waitForMapIdle(phone);
}

export async function pressMap(phone, { lat, lng }) {
  await waitForMapIdle(phone);
  const position = await locateMap(phone).evaluate(
    ({ map }, lngLat) => ({ ...map.project(lngLat) }),
    [lng, lat],
  );
  await locateMap(phone).click({ position });
}
