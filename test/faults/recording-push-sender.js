import { appendFileSync } from 'node:fs';
import { env } from 'node:process';

/** Loaded by the production server through PUSH_SENDER. Writes synchronously, so a kill loses no line. */
export default {
  async send(pushId, payload) {
    appendFileSync(env.PUSH_LOG_PATH, `${JSON.stringify({ pushId, ...payload })}\n`);
  },
};
