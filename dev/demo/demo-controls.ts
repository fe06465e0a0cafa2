import { parseInput } from '@safety/core/problem';
import { DAY_MS } from '@safety/core/time';
import type { PushSender } from '@safety/server/channels/push';
import { NO_DATA_RULES, type Feature } from '@safety/server/engine/feature';
import { z } from 'zod';
import type { MovableClock } from '../movable-clock';
import { BASIC_PHONE_OWNER } from './accounts';
import {
  DEMO_CLOCK_PATH,
  DEMO_EVENTS_PATH,
  DEMO_TEXTS_PATH,
  type DemoEvent,
  type DemoText,
} from './protocol';

const clockJumpSchema = z.object({ durationMs: z.int().min(1).max(DAY_MS) });
const sentTextSchema = z.object({ text: z.string() });

interface DemoControlsOptions {
  demoId: string;
  clock: MovableClock;
  saveClockOffset: (clockOffsetMs: number) => Promise<void>;
  forwardText: (from: string, text: string) => Promise<void>;
}

/** The server's half of the dev page: the movable clock, and the pushes and texts of the page's phones. */
export function createDemoControls({ demoId, clock, saveClockOffset, forwardText }: DemoControlsOptions): {
  feature: Feature;
  pushSender: PushSender;
  deliverText: (to: string, text: string) => void;
} {
  const sockets = new Set<{ send(text: string): void }>();
  const texts: DemoText[] = [];
  const buildClockEvent = (): DemoEvent => ({ type: 'clock', demoId, clockOffsetMs: clock.offsetMs });

  function broadcastEvent(event: DemoEvent): void {
    for (const socket of sockets) socket.send(JSON.stringify(event));
  }

  function addText(text: DemoText): void {
    texts.push(text);
    broadcastEvent({ type: 'texts', texts });
  }

  return {
    deliverText(to, text) {
      if (to === BASIC_PHONE_OWNER.phone) addText({ text, isSent: false });
    },
    pushSender: {
      send(pushId, payload, { urgency, text }) {
        broadcastEvent({ type: 'push', pushId, push: { payload, urgency, text } });
        return Promise.resolve();
      },
    },
    feature: {
      ...NO_DATA_RULES,
      registerRoutes(app) {
        app.get(DEMO_EVENTS_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
          sockets.add(socket);
          socket.on('close', () => sockets.delete(socket));
          socket.send(JSON.stringify(buildClockEvent()));
          broadcastEvent({ type: 'texts', texts });
        });
        app.post(DEMO_TEXTS_PATH, { schema: { hide: true } }, async (request) => {
          const { text } = parseInput(sentTextSchema, request.body);
          addText({ text, isSent: true });
          await forwardText(BASIC_PHONE_OWNER.phone, text);
          return {};
        });
        app.post(DEMO_CLOCK_PATH, { schema: { hide: true } }, async (request) => {
          clock.advance(parseInput(clockJumpSchema, request.body).durationMs);
          await saveClockOffset(clock.offsetMs);
          broadcastEvent(buildClockEvent());
          return buildClockEvent();
        });
      },
    },
  };
}
