import { once } from 'node:events';
import WebSocket from 'ws';

export async function openSocket(scenario) {
  const socket = new WebSocket(`${scenario.url.replace('http', 'ws')}/live`);
  await once(socket, 'open');
  return socket;
}

export async function readCloseCode(scenario, firstMessage) {
  const socket = await openSocket(scenario);
  socket.send(firstMessage);
  return (await once(socket, 'close'))[0];
}
