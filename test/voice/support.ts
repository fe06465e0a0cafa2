import { onTestFinished } from 'vitest';
import { startVoiceService } from '../../dev/voice-service';
import { ALLOW_LOOPBACK } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';

export const RESPONDER_NUMBER = '+254700000009';

/** Sets up the stand-in as the organization's voice service. The scenario needs `ALLOW_LOOPBACK`. */
export async function connectVoiceService(admin) {
  const calls = [];
  const service = await startVoiceService((call) => calls.push(call));
  onTestFinished(service.close);
  await admin.put('/channels/voice', service.settings);
  return { service, calls };
}

/** The standard organization with a voice service. Only the responder and the worker have a number. */
export async function startVoiceScenario() {
  const context = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  await context.admin.patch(`/users/${context.responder.id}`, { phone: RESPONDER_NUMBER });
  return { ...context, ...(await connectVoiceService(context.admin)) };
}
