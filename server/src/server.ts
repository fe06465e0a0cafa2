import type { PushSender } from './channels/push';
import { Engine, type EngineOptions } from './engine/engine';
import { createFeatures } from './features';
import { createApp } from './http/app';
import { StartupError } from './startup-error';

export interface ServerOptions extends EngineOptions {
  pushSender: PushSender | null;
}

export interface RunningServer {
  url: string;
  engine: Engine;
  /** Finishes the requests and deliveries in flight, then disconnects. */
  stop: () => Promise<void>;
}

/** An engine with every feature registered, but no HTTP listener or background loop. */
export async function openEngine(options: ServerOptions): Promise<Engine> {
  const engine = await Engine.open(options);
  for (const feature of createFeatures(engine, options.pushSender)) engine.register(feature);
  return engine;
}

export async function startServer(engine: Engine): Promise<RunningServer> {
  const { HOST: host, PORT: port } = engine.settings;
  const app = await createApp(engine);
  await app.ready();
  const url = await app.listen({ host, port, backlog: 4096 }).catch((error: unknown) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${String(error)}). Set HOST and PORT to a free address.`,
    );
  });
  engine.start();
  return {
    url,
    engine,
    async stop() {
      await app.close();
      await engine.close();
    },
  };
}
