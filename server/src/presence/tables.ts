declare module '../database/tables' {
  interface Tables {
    presence: {
      orgId: string;
      userId: string;
      lat: number | null;
      lng: number | null;
      accuracyM: number | null;
      positionAt: string | null;
      batteryLevel: number | null;
      batteryAt: string | null;
      hasBackgroundLocation: boolean | null;
      hasNotifications: boolean | null;
      lastContactAt: string;
    };
  }
}

export {};
