import type { LocalValue } from '@safety/client/local-values';
import { LaneRunner } from '@safety/client/outbox/lane-runner';
import type { Language } from '@safety/core/i18n';
import { coversSurroundings, getSurroundingBounds } from '@safety/core/maps/saved-areas';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@safety/core/time';
import type { FeatureContext, FeatureService } from '../shell/feature';
import { getDownloadStyleUrl } from './download-style';
import { refreshStoredStyles } from './stored-styles';

const RETRY_DELAYS_MS = [30 * SECOND_MS, 5 * MINUTE_MS];
const UPDATE_INTERVAL_MS = 10 * MINUTE_MS;
/** Following a driver all day could use up the prepaid data that an SOS needs. */
const METERED_DOWNLOAD_INTERVAL_MS = DAY_MS;

const LAST_METERED_DOWNLOAD_TIME: LocalValue<number> = {
  key: 'maps.lastMeteredDownloadTime',
  defaultValue: 0,
};

async function saveSurroundings({ session, device }: FeatureContext, signal: AbortSignal): Promise<void> {
  // The requests for tiles would tell the server roughly where the user is.
  if (session.getUser().offDuty) return;
  const isMetered = await device.isConnectionMetered();
  const now = session.getServerTime();
  const elapsedMs = now - session.localValues.get(LAST_METERED_DOWNLOAD_TIME);
  if (isMetered && elapsedMs < METERED_DOWNLOAD_INTERVAL_MS) return;
  const { offlineMaps, location } = device;
  const [fix, areas] = await Promise.all([location.getLastKnownFix(), offlineMaps.listAreas()]);
  const previousAreas = areas.filter(({ name }) => name === null);
  if (!fix || signal.aborted || previousAreas.some(({ bounds }) => coversSurroundings(bounds, fix))) return;
  await offlineMaps.saveArea(
    { name: null, bounds: getSurroundingBounds(fix) },
    getDownloadStyleUrl(session.api.serverUrl),
  );
  if (isMetered) await session.localValues.set(LAST_METERED_DOWNLOAD_TIME, now);
  for (const { id } of previousAreas) await offlineMaps.deleteArea(id);
}

/** While the app is on screen and online, keeps the map's styles and the area around the user stored. */
export function startOfflineMapService(context: FeatureContext): FeatureService {
  const { session, device, deviceStatus, locale, wakeLock } = context;
  const runner = new LaneRunner(updateStoredMap, RETRY_DELAYS_MS, device);
  let fetchedLanguage: Language | undefined;
  let cancelUpdate = device.clock.setTimeout(requestUpdate, 0);

  function requestUpdate(): void {
    cancelUpdate();
    cancelUpdate = device.clock.setTimeout(requestUpdate, UPDATE_INTERVAL_MS);
    void runner.drain();
  }

  /** Resolves to false, which tells the runner that nothing is left to do. */
  async function updateStoredMap(signal: AbortSignal): Promise<false> {
    if (!device.isForeground() || session.state.getState().connection !== 'online') return false;
    const { language } = locale.getState();
    if (language !== fetchedLanguage) await refreshStoredStyles(session, language, signal);
    fetchedLanguage = language;
    // A download must not share a slow link with an alarm.
    if (wakeLock.status.getState() !== 'released') return false;
    await saveSurroundings(context, signal);
    await device.offlineMaps.resumeDownloads();
    return false;
  }

  const subscriptions = [
    device.subscribeToForeground(requestUpdate),
    deviceStatus.subscribe(requestUpdate),
    session.state.subscribe(({ connection }, previous) => {
      if (connection !== previous.connection) requestUpdate();
    }),
  ];
  return {
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      cancelUpdate();
      runner.stop();
    },
  };
}
