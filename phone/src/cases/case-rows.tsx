import { caseKindNames, caseMessages } from '@safety/core/cases/messages';
import type { CaseSummary } from '@safety/core/cases/views';
import { joinParts } from '@safety/core/formatting';
import { getMessage } from '@safety/core/i18n';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../shell/navigation';
import { useFormatter, useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';

export function CaseRows({ cases }: { cases: CaseSummary[] }): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const { formatDate } = useFormatter();
  return (
    <RowGroup>
      {cases.map(({ id, kind, title, openedAt, isClosed }) => (
        <Row
          key={id}
          icon={FolderLock}
          title={title}
          subtitle={joinParts([
            t(getMessage(caseKindNames, kind)),
            formatDate(openedAt),
            isClosed && t(caseMessages.closed),
          ])}
          onPress={() => openRoute({ screen: 'Case', params: { caseId: id } })}
        />
      ))}
    </RowGroup>
  );
}
