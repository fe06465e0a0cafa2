import type { VoiceService } from '@safety/core/channels/voice-settings';
import { z } from 'zod';
import { readChannelSettings } from '../channels/channel-settings';
import type { Engine } from '../engine/engine';
import { defineSecretKind } from '../engine/secrets/secrets';

export const VOICE_CHANNEL = 'voice';
/** Owned by the organization. */
export const VOICE_AUTH_TOKEN = defineSecretKind('voice auth token', z.string());

/** Null if the organization has none. */
export async function readVoiceService(engine: Engine, orgId: string): Promise<VoiceService | null> {
  const service = (await readChannelSettings(engine, orgId))?.voiceService;
  return service ? { ...service, serverUrl: engine.settings.PUBLIC_URL ?? service.serverUrl } : null;
}
