import { once } from 'node:events';
import { expect } from 'vitest';
import WebSocket from 'ws';

export async function sendHttpRequest(serverUrl, method, path, { body, headers = {} } = {}) {
  const isJson = body !== undefined && !(body instanceof Uint8Array);
  const response = await fetch(serverUrl + path, {
    method,
    headers: { ...(isJson ? { 'content-type': 'application/json' } : {}), ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: hasJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

/** Applies sync pages the way the contract describes, independently of the real client. */
export class Replica {
  records = new Map();
  pages = [];
  cursor = undefined;

  applyPage(page) {
    if (page.reset) this.records.clear();
    for (const change of page.changes) {
      if (change.record) this.records.set(`${change.type}/${change.id}`, change);
      else this.records.delete(`${change.type}/${change.id}`);
    }
    this.pages.push(page);
    this.cursor = page.cursor;
  }

  get(type, id) {
    return this.records.get(`${type}/${id}`)?.record;
  }

  list(type) {
    return [...this.records.values()].filter((change) => change.type === type).map(({ record }) => record);
  }
}

/** A signed-in user who calls the HTTP API directly. */
export class Actor {
  constructor(user, token, getServerUrl) {
    Object.assign(this, {
      id: user.id,
      orgId: user.orgId,
      name: user.displayName,
      email: user.email,
      user,
      token,
      getServerUrl,
    });
  }

  /** The same session, on another server process. */
  withServer(server) {
    return new Actor(this.user, this.token, () => server.url);
  }

  /** Returns `{status, headers, body}` whatever the status. */
  request(method, path, body = undefined, headers = {}) {
    return sendHttpRequest(this.getServerUrl(), method, path, {
      body,
      headers: { authorization: `Bearer ${this.token}`, ...headers },
    });
  }

  /** Returns the body, and fails the test unless the status is 2xx. */
  async requestOk(method, path, body, headers) {
    const response = await this.request(method, path, body, headers);
    if (response.status >= 300)
      throw new Error(`${method} ${path} returned ${response.status}: ${response.body.detail}`);
    return response.body;
  }

  get = (path) => this.requestOk('GET', path);
  put = (path, body, headers) => this.requestOk('PUT', path, body, headers);
  post = (path, body, headers) => this.requestOk('POST', path, body, headers);
  patch = (path, body, headers) => this.requestOk('PATCH', path, body, headers);
  delete = (path, headers) => this.requestOk('DELETE', path, undefined, headers);

  /** Pulls `/sync` to the end: from the start, or from where `replica` left off. */
  async sync(replica = new Replica(), limit = 1000) {
    do replica.applyPage(await this.get(`/sync?limit=${limit}&cursor=${replica.cursor ?? ''}`));
    while (replica.pages.at(-1).more);
    return replica;
  }

  /** Opens `/live` and resolves once it has caught up. The returned replica keeps following it. */
  async openLive(replica = new Replica()) {
    const socket = new WebSocket(`${this.getServerUrl().replace('http', 'ws')}/live`);
    const live = Object.assign(replica, { socket, signals: [], closeCode: undefined });
    const initialPageCount = replica.pages.length;
    socket.on('message', (data) => {
      const message = JSON.parse(data.toString());
      if (message.signal) live.signals.push(message);
      else replica.applyPage(message);
    });
    socket.on('close', (code) => (live.closeCode = code));
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: this.token, cursor: replica.cursor, signals: true }));
    await expect.poll(() => replica.pages.slice(initialPageCount).some(({ more }) => !more)).toBe(true);
    return live;
  }
}
