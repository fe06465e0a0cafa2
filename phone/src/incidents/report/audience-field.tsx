import type { ReactNode } from 'react';
import { SwitchRow } from '../../ui/choice-rows';
import { useTranslate } from '../../ui/locale';
import { Row, RowGroup } from '../../ui/row';
import { reportMessages } from './messages';

interface AudienceFieldProps {
  hideReporter: boolean;
  onChange: (hideReporter: boolean) => void;
}

/** Says who will see the report, and who will see the reporter's name. */
export function AudienceField({ hideReporter, onChange }: AudienceFieldProps): ReactNode {
  const t = useTranslate();
  return (
    <RowGroup>
      <Row title={t(reportMessages.reportAudienceLabel)} subtitle={t(reportMessages.reportAudience)} />
      <SwitchRow
        title={t(reportMessages.hideMyName)}
        subtitle={t(hideReporter ? reportMessages.nameHidden : reportMessages.nameShown)}
        isChecked={hideReporter}
        onChange={onChange}
      />
    </RowGroup>
  );
}
