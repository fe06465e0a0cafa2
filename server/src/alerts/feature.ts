import { alertCommands } from '@safety/core/alerts/commands';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand } from '../engine/writes/handlers';

const acknowledgeAlert = handleCommand(alertCommands.acknowledgeAlert, {
  async run(tx, { viewer, params, issuedAt }) {
    const alert = await tx.requireVisible(viewer, 'alert', params.id);
    tx.update('alert', { ...alert, ackAt: alert.ackAt ?? issuedAt });
  },
});

export const createAlertsFeature: FeatureFactory = () => ({ commands: [acknowledgeAlert] });
