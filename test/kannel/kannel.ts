import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { unescapeBuffer } from 'node:querystring';
import { retry } from 'es-toolkit';
import { onTestFinished } from 'vitest';

/** As in kannel.conf. */
const PORTS = { smsc: 10000, smsbox: 13001, sendsms: 13013 };

function connectWhenListening(port) {
  const openSocket = async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    return socket;
  };
  return retry(openSocket, { delay: 100, retries: 100 });
}

async function startBox(command, configPath, port) {
  const box = spawn(command, ['--verbosity', '3', configPath], { stdio: 'inherit' });
  const exit = once(box, 'exit');
  onTestFinished(async () => {
    box.kill('SIGKILL');
    await exit;
  });
  (await connectWhenListening(port)).destroy();
}

/** Runs Kannel on loopback, and plays every phone through its fake SMSC. */
export async function startKannel(directory, inboundUrl) {
  const configPath = join(directory, 'kannel.conf');
  const config = await readFile(join(import.meta.dirname, 'kannel.conf'), 'utf8');
  await writeFile(configPath, config.replace('http://127.0.0.1:8080/sms/inbound/SECRET', inboundUrl));
  await startBox('bearerbox', configPath, PORTS.smsbox);
  await startBox('smsbox', configPath, PORTS.sendsms);

  const smsc = await connectWhenListening(PORTS.smsc);
  onTestFinished(() => smsc.destroy());
  const parts = [];
  // A line is "FROM TO ucs-2 DATA" or, for one part of a long text, "FROM TO udh HEADER data DATA".
  createInterface(smsc).on('line', (line) => {
    const fields = line.split(' ');
    parts.push({ to: fields[1], text: unescapeBuffer(fields.at(-1), true).swap16().toString('utf16le') });
  });

  return {
    sendText: (from, text) => smsc.write(`${from} 4444 text ${text}\n`),
    readScreen: (number) => parts.flatMap(({ to, text }) => (to === number ? text : [])).join(''),
  };
}
