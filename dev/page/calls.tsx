import { SECOND_MS } from '@safety/core/time';
import { noop } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { DEMO_CALLS_PATH, type CallAction, type DemoCall } from '../demo/protocol';
import { api } from './api';
import './calls.css';
import { useDemoStore } from './demo-store';

async function fetchCalls(): Promise<DemoCall[]> {
  const { body } = await api.sendRequest({ method: 'GET', path: DEMO_CALLS_PATH });
  return body as DemoCall[];
}

/** The calls that the voice stand-in has placed, to anyone in the organization. */
export function Calls(): ReactNode {
  const [calls, setCalls] = useState<DemoCall[]>([]);

  useEffect(() => {
    // The page already says when the server is down.
    const timer = setInterval(() => void fetchCalls().then(setCalls, noop), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  async function sendAction(sid: string, action: CallAction): Promise<void> {
    try {
      await api.sendRequest({ method: 'POST', path: DEMO_CALLS_PATH, body: { sid, action } });
      setCalls(await fetchCalls());
    } catch (error) {
      useDemoStore.setState({ errorMessage: `The call failed. ${String(error)}` });
    }
  }

  if (calls.length === 0) return null;
  return (
    <section aria-label="Calls">
      <h2 className="caption ruled">Calls</h2>
      {calls.map(({ sid, calleeName, sentences, awaitsKey }) => (
        <div key={sid} className="call" role="group" aria-label={calleeName}>
          <h3>{calleeName}</h3>
          {(sentences ?? ['Ringing…']).map((sentence, index) => (
            <p key={index} dir="auto">
              {sentence}
            </p>
          ))}
          <div className="call-keys">
            {(!sentences || awaitsKey) && (
              <button
                className="button"
                onClick={() => void sendAction(sid, sentences ? 'press_1' : 'answer')}
              >
                {sentences ? 'Press 1' : 'Answer'}
              </button>
            )}
            <button className="button" onClick={() => void sendAction(sid, 'hang_up')}>
              Hang up
            </button>
          </div>
        </div>
      ))}
    </section>
  );
}
