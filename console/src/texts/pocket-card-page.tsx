import { Group, NativeSelect, TextInput } from '@mantine/core';
import { useOrg } from '@safety/client/react/record-hooks';
import { getTranslator, type Language } from '@safety/core/i18n';
import { cardMessages } from '@safety/core/texts/pocket-card';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { LANGUAGE_OPTIONS } from '../accounts/languages';
import { PrintButton } from '../history/print-button';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { TEXTS_PATH } from '../shell/paths';
import classes from './pocket-card-page.module.css';

const CARDS_PER_SHEET = 4;

const COMMANDS = {
  SOS: cardMessages.sos,
  'START 60': cardMessages.start,
  OK: cardMessages.ok,
  END: cardMessages.end,
  ARRIVED: cardMessages.journey,
  'OK 123456': cardMessages.answer,
  'ACK 123456': cardMessages.acknowledge,
};

function PocketCard({ number, language }: { number: string; language: Language }): ReactNode {
  const t = getTranslator(language);
  return (
    <article className={classes.card} lang={language} dir={language === 'ar' ? 'rtl' : 'ltr'}>
      <div>
        <b>{useOrg().name}</b>
        <p>{t(cardMessages.textTo)}</p>
        <bdi dir="ltr" className={classes.number}>
          {number}
        </bdi>
      </div>
      <dl>
        {Object.entries(COMMANDS).map(([command, explanation]) => (
          <div key={command} className={classes.command}>
            <dt>{command}</dt>
            <dd>{t(explanation)}</dd>
          </div>
        ))}
      </dl>
      <b>{t(cardMessages.replyAdvice)}</b>
      <p>{t(cardMessages.pinAdvice)}</p>
    </article>
  );
}

export function PocketCardPage(): ReactNode {
  const { emergencyNumber, hasSmsGateway } = useOrg();
  const [typedNumber, setTypedNumber] = useState<string>();
  const [language, setLanguage] = useState<Language>('en');
  const number = typedNumber ?? emergencyNumber ?? '';
  return (
    <Page title="Pocket card" parent={{ label: 'Texts', path: TEXTS_PATH }} actions={<PrintButton />}>
      {!hasSmsGateway && (
        <Notice tone="caution">
          These commands need SMS in and SMS out. An admin sets them up under Channels.
        </Notice>
      )}
      <Group className="screen-only" align="flex-start">
        <TextInput
          label="The gateway’s number"
          type="tel"
          value={number}
          onChange={(event) => setTypedNumber(event.currentTarget.value)}
        />
        <NativeSelect
          label="Language"
          data={LANGUAGE_OPTIONS}
          value={language}
          onChange={(event) => setLanguage(event.currentTarget.value as Language)}
        />
      </Group>
      <div className={classes.sheet}>
        {range(CARDS_PER_SHEET).map((index) => (
          <PocketCard key={index} number={number} language={language} />
        ))}
      </div>
    </Page>
  );
}
