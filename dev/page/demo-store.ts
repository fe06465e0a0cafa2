import { SECOND_MS } from '@safety/core/time';
import { create } from 'zustand';
import { PHONE_OWNERS } from '../demo/accounts';
import {
  DEMO_CLOCK_PATH,
  DEMO_EVENTS_PATH,
  DEMO_TEXTS_PATH,
  type DemoEvent,
  type DemoText,
} from '../demo/protocol';
import { getPushToken } from '../phone/handset-state';
import { api } from './api';
import { DemoPhone } from './demo-phone';

const RECONNECT_DELAY_MS = SECOND_MS;

interface DemoStore {
  demoId: string | null;
  phones: DemoPhone[];
  /** On the basic phone. */
  texts: DemoText[];
  clockOffsetMs: number;
  isServerDown: boolean;
  isClockMoving: boolean;
  errorMessage: string | null;
}

export const useDemoStore = create<DemoStore>(() => ({
  demoId: null,
  phones: [],
  texts: [],
  clockOffsetMs: 0,
  isServerDown: false,
  isClockMoving: false,
  errorMessage: null,
}));

function applyClockOffset(clockOffsetMs: number): void {
  useDemoStore.setState({ clockOffsetMs });
  for (const phone of useDemoStore.getState().phones) phone.update({ clockOffsetMs });
}

async function openPhones(demoId: string, clockOffsetMs: number): Promise<void> {
  useDemoStore.setState({ demoId, phones: [] });
  const phones = PHONE_OWNERS.map((owner) => new DemoPhone(owner, demoId));
  // A phone whose sign-in is refused, as after a password change, shows the app's sign-in screen.
  await Promise.allSettled(phones.map((phone) => phone.signInOnce(clockOffsetMs)));
  useDemoStore.setState({ phones });
  applyClockOffset(useDemoStore.getState().clockOffsetMs);
}

function handleEvent(event: DemoEvent): void {
  const { demoId, phones } = useDemoStore.getState();
  if (event.type === 'push') {
    const recipient = phones.find(({ name }) => getPushToken(name) === event.pushId);
    recipient?.controls?.receivePush(event.push);
  } else if (event.type === 'texts') {
    useDemoStore.setState({ texts: event.texts });
  } else {
    if (event.demoId !== demoId) void openPhones(event.demoId, event.clockOffsetMs);
    applyClockOffset(event.clockOffsetMs);
  }
}

export function followDemoEvents(): void {
  const socket = new WebSocket(location.origin.replace(/^http/, 'ws') + DEMO_EVENTS_PATH);
  socket.onopen = () => useDemoStore.setState({ isServerDown: false });
  socket.onmessage = ({ data }) => handleEvent(JSON.parse(String(data)) as DemoEvent);
  socket.onclose = () => {
    useDemoStore.setState({ isServerDown: true });
    setTimeout(followDemoEvents, RECONNECT_DELAY_MS);
  };
}

/** Sends a text from the basic phone, and resolves to whether it went. */
export async function sendText(text: string): Promise<boolean> {
  try {
    await api.sendRequest({ method: 'POST', path: DEMO_TEXTS_PATH, body: { text } });
    useDemoStore.setState({ errorMessage: null });
    return true;
  } catch (error) {
    useDemoStore.setState({ errorMessage: `The text was not sent. ${String(error)}` });
    return false;
  }
}

/** Moves the phones' and the server's clocks together. */
export async function advanceClock(durationMs: number): Promise<void> {
  const { phones, clockOffsetMs } = useDemoStore.getState();
  const runningPhones = phones.flatMap(({ controls }) => controls ?? []);
  useDemoStore.setState({ isClockMoving: true, errorMessage: null });
  try {
    await Promise.all(runningPhones.map((controls) => controls.beginClockJump(durationMs)));
    await api.sendRequest({ method: 'POST', path: DEMO_CLOCK_PATH, body: { durationMs } });
  } catch (error) {
    applyClockOffset(clockOffsetMs);
    useDemoStore.setState({ errorMessage: `The clock did not move. ${String(error)}` });
  } finally {
    for (const controls of runningPhones) controls.endClockJump();
    useDemoStore.setState({ isClockMoving: false });
  }
}
