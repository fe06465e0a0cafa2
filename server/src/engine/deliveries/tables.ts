declare module '../../database/tables' {
  interface Tables {
    deliveries: {
      orgId: string;
      id: string;
      channel: string;
      priority: number;
      targetId: string;
      kind: string;
      isGroupable: boolean;
      payload: unknown;
      attemptCount: number;
      dueAt: string;
    };
    deliveryResults: { orgId: string; channel: string; targetId: string; at: string; error: string | null };
  }
}

export {};
