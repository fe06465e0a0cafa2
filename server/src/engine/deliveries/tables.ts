declare module '../../database/tables' {
  interface Tables {
    deliveries: {
      orgId: string;
      id: string;
      channel: string;
      priority: number;
      targetId: string;
      endpointId: string;
      kind: string;
      isGroupable: boolean;
      isRateLimited: boolean;
      isAwaitingRetry: boolean;
      payload: unknown;
      attemptCount: number;
      queuedAt: string;
      dueAt: string;
    };
    deliveryResults: {
      orgId: string;
      channel: string;
      targetId: string;
      at: string;
      error: string | null;
      lostCount: number;
      lastLostAt: string | null;
    };
  }
}

export {};
