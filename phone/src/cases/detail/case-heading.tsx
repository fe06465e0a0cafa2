import { caseKindNames, caseMessages } from '@safety/core/cases/messages';
import type { CaseDetails } from '@safety/core/cases/views';
import type { Person } from '@safety/core/emergencies/causes';
import { getMessage } from '@safety/core/i18n';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Annunciator } from '../../ui/annunciator';
import { useFormatter, useTranslate } from '../../ui/locale';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { messages } from '../messages';

export function CaseHeading({ details }: { details: CaseDetails }): ReactNode {
  const { kind, title, isClosed, reporter, members, readers } = details;
  const t = useTranslate();
  const { formatList } = useFormatter();
  const formatNames = (people: Person[]): string => formatList(people.map(({ name }) => name));
  return (
    <Stack gap="xs">
      <Inline>
        <Annunciator tone="neutral" icon={Lock} label={t(getMessage(caseKindNames, kind))} />
        {isClosed && <Annunciator tone="neutral" label={t(caseMessages.closed)} />}
      </Inline>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {reporter && <Text>{t(messages.reportedBy, { name: reporter.name })}</Text>}
      <Text variant="small" color="secondary">
        {t(messages.members, { names: formatNames(members) })}
      </Text>
      <Text variant="small" color="secondary">
        {t(messages.readers, { names: formatNames(readers) })}
      </Text>
    </Stack>
  );
}
