/**
 * Every route of the OpenAPI document has at least one row:
 * - `route`: its method and path, as in the document.
 * - `variant`: tells several rows of one route apart.
 * - `allowed`: the members for whom the request succeeds, or 'public'. Everyone else must be refused.
 * - `acceptsExpiredToken`: true if a session in its grace period may use the route.
 * - `endsSessions`: true if the request signs its callers out, so that the next row needs new sessions.
 * - `build(fixture, caller)`: returns a valid `{params, query, body}`. It runs for each attempt, so a
 *   request that uses up its target creates one here. Optional fields are filled in, to be mutated too.
 */
export const ROUTE_TABLE = Object.values(import.meta.glob('./routes/*.ts', { eager: true })).flatMap(
  ({ ROUTES }) => ROUTES,
);

export function formatRowName({ route, variant }) {
  return variant ? `${route} (${variant})` : route;
}

export async function buildRequest({ route, build }, fixture, caller) {
  return { route, ...(await build?.(fixture, caller)) };
}

/** `encodeURIComponent` throws on a lone surrogate, so its three bytes are written out. */
function encodeComponent(value) {
  return String(value)
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

export function sendRequest(caller, { route, params = {}, query = {}, body, headers }) {
  const [method, template] = route.split(' ');
  const path = template.replace(/\{(.+?)\}/g, (_match, name) => encodeComponent(params[name]));
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => `${name}=${encodeComponent(value)}`),
  );
  return caller.request(method, `${path}?${pairs.join('&')}`, body, headers);
}

/** The alerts that the table's requests can raise. */
export const RAISED_ALERT_KINDS = [
  'all_clear',
  'case_action',
  'case_reply',
  'case_update',
  'confidential_report',
  'duress',
  'duty_ended',
  'duty_started',
  'escalation',
  'geofence',
  'journey_approved',
  'report_rejected',
  'request',
  'sos',
  'staff_opened',
  'text',
  'timer_missed',
];
