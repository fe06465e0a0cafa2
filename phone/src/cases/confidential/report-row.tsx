import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../../shell/navigation';
import { useTranslate } from '../../ui/locale';
import { Row, RowGroup } from '../../ui/row';
import { confidentialMessages as messages } from './messages';

/** Shown even while no handler is named, so that nobody takes the ordinary form for a confidential one. */
export function ConfidentialReportRow(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  return (
    <RowGroup>
      <Row
        icon={Lock}
        title={t(messages.rowTitle)}
        subtitle={t(messages.rowHint)}
        onPress={() => openRoute({ screen: 'ConfidentialReport' })}
      />
    </RowGroup>
  );
}
