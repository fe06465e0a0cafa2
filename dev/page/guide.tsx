import type { ReactNode } from 'react';
import { ADMIN, DEMO_PASSWORD, getEmail, MANAGER, OUTSIDER, RESPONDER, WORKER } from '../demo/accounts';
import { BasicPhone } from './basic-phone';
import { Calls } from './calls';

const EXERCISES = {
  'Send an SOS':
    'On Amina’s phone, open Safety and tap SOS. Acknowledge it on Sofia’s, or press +1 min to get a call. Then resolve it on Amina’s.',
  'Miss a check-in':
    'Start a 5-minute timer on Amina’s phone. Press +10 min and Daniel is alerted. Press it again and Sofia is. Then tap I’m safe.',
  'Report offline':
    'Set Amina offline, report an incident from Feed and relaunch. Back online, Daniel can verify it.',
  'Call a muster': 'Start one from Daniel’s Team tab, and answer as Amina.',
  'Text for help': 'Send “SOS flat tyre” from Juma’s basic phone. Read it and text back on Sofia’s.',
  'Watch from the console': 'Sign in as Daniel to see a journey under way, a notice and a case.',
};

const ACCOUNTS = {
  Worker: getEmail(WORKER),
  Manager: getEmail(MANAGER),
  Responder: getEmail(RESPONDER),
  Admin: getEmail(ADMIN),
  'No organization': getEmail(OUTSIDER),
  Password: DEMO_PASSWORD,
};

export function Guide(): ReactNode {
  return (
    <aside className="guide">
      <Calls />
      <section>
        <h2 className="caption ruled">Try this</h2>
        <ol className="exercises">
          {Object.entries(EXERCISES).map(([title, instructions]) => (
            <li key={title}>
              <h3>{title}</h3>
              <p>{instructions}</p>
            </li>
          ))}
        </ol>
      </section>
      <BasicPhone />
      <section className="accounts">
        <h2 className="caption ruled">Accounts</h2>
        <dl>
          {Object.entries(ACCOUNTS).map(([label, value]) => (
            <div key={label} className="row">
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ))}
        </dl>
      </section>
    </aside>
  );
}
