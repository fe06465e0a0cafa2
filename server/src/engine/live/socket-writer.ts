import type { WebSocket } from '@fastify/websocket';
import { getNextDictionary } from '@safety/core/protocol/live-compression';
import { deflateRawSync } from 'node:zlib';

/** A socket with more unsent data than this is not reading, and is dropped. */
export const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
/** An SOS cannot overtake what has been written. This much takes half a second at 250 kbit/s. */
const WINDOW_BYTES = 16 * 1024;
/** Per heartbeat interval. It spares a fan-out to thousands of quiet sockets the cost of compression. */
const UNCOMPRESSED_ALLOWANCE_BYTES = 8 * 1024;
const MIN_COMPRESSED_LENGTH = 512;
/** Higher levels search for longer matches, which costs the event loop more than it saves the link. */
const DEFLATE_LEVEL = 3;
const MAX_UNANSWERED_HEARTBEATS = 3;

/**
 * Compresses a busy socket's messages, and tracks how many bytes are still on their way. Kernel and proxy
 * buffers hide that, so each ping carries the count of bytes before it, which the pong then confirms.
 */
export class SocketWriter {
  #sentBytes = 0;
  #pingedBytes = 0;
  #confirmedBytes = 0;
  #lengthSinceHeartbeat = 0;
  #unansweredHeartbeatCount = 0;
  #dictionary: Uint8Array | undefined;

  constructor(
    private readonly socket: WebSocket,
    private readonly acceptsDeflate: boolean,
  ) {
    socket.on('pong', (data: Buffer) => {
      this.#unansweredHeartbeatCount = 0;
      this.#confirmedBytes = Math.max(this.#confirmedBytes, Number(data.toString()) || 0);
    });
  }

  /** While this is false, a pong that will change it is outstanding. */
  get hasRoom(): boolean {
    return this.#sentBytes - this.#confirmedBytes < WINDOW_BYTES;
  }

  /** Never resolves if the socket closes first. */
  async waitForRoom(): Promise<void> {
    while (!this.hasRoom) await new Promise((resolve) => this.socket.once('pong', resolve));
  }

  send(text: string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
      return;
    }
    const data = this.#encode(text);
    this.socket.send(data);
    this.#sentBytes += data.length;
    if (this.#sentBytes - this.#pingedBytes >= WINDOW_BYTES / 2) this.#ping();
  }

  /** Drops a socket that has stopped answering. */
  sendHeartbeatPing(): void {
    this.#lengthSinceHeartbeat = 0;
    // Frees its memory. The client's copy does no harm to a message that does not refer to it.
    this.#dictionary = undefined;
    this.#unansweredHeartbeatCount += 1;
    if (this.#unansweredHeartbeatCount > MAX_UNANSWERED_HEARTBEATS) this.socket.terminate();
    else this.#ping();
  }

  #ping(): void {
    this.#pingedBytes = this.#sentBytes;
    this.socket.ping(String(this.#sentBytes));
  }

  #encode(text: string): string | Buffer {
    this.#lengthSinceHeartbeat += text.length;
    const isBusy = this.#lengthSinceHeartbeat > UNCOMPRESSED_ALLOWANCE_BYTES;
    if (!this.acceptsDeflate || !isBusy || text.length < MIN_COMPRESSED_LENGTH) return text;
    const bytes = Buffer.from(text);
    const compressed = deflateRawSync(bytes, { dictionary: this.#dictionary, level: DEFLATE_LEVEL });
    this.#dictionary = getNextDictionary(bytes);
    return compressed;
  }
}
