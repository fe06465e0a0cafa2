import { ACCOUNTS_SCHEMA } from '../accounts/schema';
import { ALERTS_SCHEMA } from '../alerts/schema';
import { EMERGENCIES_SCHEMA } from '../emergencies/schema';
import { DELIVERIES_SCHEMA } from '../engine/deliveries/schema';
import { ENGINE_SCHEMA } from '../engine/schema';
import { INCIDENTS_SCHEMA } from '../incidents/schema';
import { SOS_SCHEMA } from '../sos/schema';
import { TIMERS_SCHEMA } from '../timers/schema';

/** SQL scripts by migration name. Migrations run in name order, in the system scope. */
export const MIGRATIONS: Record<string, string[]> = {
  '0001-initial': [
    ACCOUNTS_SCHEMA,
    ENGINE_SCHEMA,
    DELIVERIES_SCHEMA,
    ALERTS_SCHEMA,
    EMERGENCIES_SCHEMA,
    TIMERS_SCHEMA,
    SOS_SCHEMA,
    INCIDENTS_SCHEMA,
  ],
};
