import type { Journey } from '@safety/core/journeys/records';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

export function RepeatButtons({ journey: { id, title } }: { journey: Journey }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return (
    <ButtonRow>
      {(['repeat', 'reverse'] as const).map((mode) => (
        <Button
          key={mode}
          label={t(messages[mode])}
          accessibilityLabel={`${t(messages[mode])}: ${title}`}
          variant="outline"
          onPress={() => openRoute({ screen: 'PlanJourney', params: { source: { id, mode } } })}
        />
      ))}
    </ButtonRow>
  );
}
