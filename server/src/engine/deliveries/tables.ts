declare module '../../database/tables' {
  interface Tables {
    deliveries: {
      orgId: string;
      id: string;
      channel: string;
      priority: number;
      targetId: string;
      emergencyIds: string[];
      payload: unknown;
      attemptCount: number;
      dueAt: string;
    };
    deliveryResults: { orgId: string; channel: string; targetId: string; at: string; error: string | null };
  }
}

export {};
