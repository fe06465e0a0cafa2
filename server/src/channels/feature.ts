import type { Engine } from '../engine/engine';
import type { Feature } from '../engine/feature';
import { createPushChannel, pushAlerts, type PushSender } from './push';

export function createChannelsFeature(engine: Engine, pushSender: PushSender | null): Feature {
  if (!pushSender)
    engine.log.warn('PUSH_SENDER is not set, so alerts do not reach phones whose app is closed');
  return { channels: pushSender ? [createPushChannel(pushSender)] : [], observers: [pushAlerts] };
}
