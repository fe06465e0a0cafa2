import { HOUR_MS } from '@safety/core/time';

const forwardRequest = (request, forward) => forward(request);

function interceptRequests({ phones }, interceptRequest) {
  for (const phone of phones) phone.interceptRequest = interceptRequest;
  return () => phones.forEach((phone) => (phone.interceptRequest = forwardRequest));
}

/** Each injects a fault and returns the function that ends it, if it needs ending. */
export const FAULTS = {
  async killServer({ servers }, random) {
    const server = random.pick(servers);
    await server.stop('SIGKILL');
    return () => server.start();
  },

  freezeServer({ servers }, random) {
    const { child } = random.pick(servers);
    child.kill('SIGSTOP');
    return () => child.kill('SIGCONT');
  },

  cutDatabaseConnections: ({ proxies }, random) => random.pick(proxies).cutConnections(),

  refuseMessages({ gateway, webhookReceiver }, random) {
    const receiver = random.pick([gateway, webhookReceiver]);
    const status = random.pick([429, 502]);
    receiver.respond = (response) => response.writeHead(status).end();
    return () => (receiver.respond = (response) => response.end());
  },

  loseReplies: (cluster, random) =>
    interceptRequests(cluster, async (request, forward) => {
      const response = await forward(request);
      if (random.getFraction() < 0.5) throw new Error('Reply lost');
      return response;
    }),

  repeatRequests: (cluster) =>
    interceptRequests(cluster, async (request, forward) => {
      const [, secondResponse] = await Promise.all([forward(request), forward(request)]);
      return secondResponse;
    }),

  takePhoneOffline({ phones }, random) {
    const phone = random.pick(phones);
    phone.cutNetwork();
    return () => phone.goOnline();
  },

  relaunchPhone: ({ phones }, random) => random.pick(phones).launch(),

  async skewPhoneClock({ phones }, random) {
    const phone = random.pick(phones);
    // A backdated write is aged by the wall clock, so none may be queued until the new offset is measured.
    await phone.waitUntilSynced();
    phone.wallClockErrorMs = (random.getInteger(25) - 12) * HOUR_MS;
    await phone.waitUntilSynced();
  },
};
