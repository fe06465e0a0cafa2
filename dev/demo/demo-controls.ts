import { parseInput } from '@safety/core/problem';
import { DAY_MS } from '@safety/core/time';
import type { PushSender } from '@safety/server/channels/push';
import { NO_DATA_RULES, type Feature } from '@safety/server/engine/feature';
import { z } from 'zod';
import type { MovableClock } from '../movable-clock';
import { DEMO_CLOCK_PATH, DEMO_EVENTS_PATH, type DemoEvent } from './protocol';

const clockJumpSchema = z.object({ durationMs: z.int().min(1).max(DAY_MS) });

interface DemoControlsOptions {
  demoId: string;
  clock: MovableClock;
  saveClockOffset: (clockOffsetMs: number) => Promise<void>;
}

/** The server's half of the dev page: the movable clock, and a `PushSender` that delivers to the page's phones. */
export function createDemoControls({ demoId, clock, saveClockOffset }: DemoControlsOptions): {
  feature: Feature;
  pushSender: PushSender;
} {
  const sockets = new Set<{ send(text: string): void }>();
  const buildClockEvent = (): DemoEvent => ({ type: 'clock', demoId, clockOffsetMs: clock.offsetMs });

  function broadcastEvent(event: DemoEvent): void {
    for (const socket of sockets) socket.send(JSON.stringify(event));
  }

  return {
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
