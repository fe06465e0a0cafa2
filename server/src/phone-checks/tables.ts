import type { PhoneProblem } from '@safety/core/phone-checks/problems';
import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    phoneChecks: {
      orgId: string;
      sessionId: string;
      problems: Generated<PhoneProblem[]>;
      geofenceKeys: Generated<string[]>;
      testId: string | null;
      testStartedAt: string | null;
      testPassedAt: string | null;
      hasFailedTest: Generated<boolean>;
    };
  }
}
