import { ExternalLink, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import markUrl from '../../phone/assets/mark.svg';
import { ORG_NAME } from '../demo/accounts';
import { ClockControls } from './clock-controls';
import { useDemoStore } from './demo-store';
import { Guide } from './guide';
import { PhoneColumn } from './phone-column';

export function Page(): ReactNode {
  const { phones, isServerDown, errorMessage } = useDemoStore();
  const warning = isServerDown
    ? 'The server is not answering. It restarts after each edit; see the terminal.'
    : errorMessage;
  return (
    <>
      <header className="masthead bezel">
        <img src={markUrl} alt="" width={56} height={56} />
        <div className="masthead-title">
          <h1>Workforce Safety</h1>
          <p className="caption">Demo · {ORG_NAME} is fictional</p>
        </div>
        <ClockControls />
        <a className="button solid" href="/console/" target="_blank">
          Open the console <ExternalLink size={16} />
        </a>
      </header>
      {warning && (
        <p className="warning" role="alert">
          <TriangleAlert size={16} /> {warning}
        </p>
      )}
      <div className="layout">
        <Guide />
        <main className="phones">
          {phones.map((phone) => (
            <PhoneColumn key={phone.name} phone={phone} />
          ))}
        </main>
      </div>
    </>
  );
}
