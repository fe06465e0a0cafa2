import { Send } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { BASIC_PHONE_OWNER } from '../demo/accounts';
import './basic-phone.css';
import { sendText, useDemoStore } from './demo-store';

/** A phone that can only text. Its texts pass through the gateway stand-in. */
export function BasicPhone(): ReactNode {
  const texts = useDemoStore((state) => state.texts);
  const [draft, setDraft] = useState('');

  async function sendDraft(): Promise<void> {
    if (await sendText(draft)) setDraft('');
  }

  return (
    <section className="phone basic-phone" aria-label={BASIC_PHONE_OWNER.name}>
      <div className="phone-title">
        <h2>{BASIC_PHONE_OWNER.name}</h2>
        <span className="caption annunciator">Basic phone</span>
      </div>
      <div className="handset bezel">
        <div className="texts" role="log" aria-label="Texts" tabIndex={0}>
          <div>
            {texts.length === 0 && (
              <p className="hint">Try START 5 water run, then OK, END, or SOS and what happened.</p>
            )}
            {texts.map(({ text, isSent }, index) => (
              <p key={index} dir="auto" className={isSent ? 'sent' : 'received'}>
                {text}
              </p>
            ))}
          </div>
        </div>
        <form action={sendDraft}>
          <input
            aria-label="Text"
            placeholder="Write a text"
            required
            value={draft}
            onChange={(event) => setDraft(event.currentTarget.value)}
          />
          <button className="button" aria-label="Send">
            <Send size={16} />
          </button>
        </form>
      </div>
    </section>
  );
}
