import { getSosStatus } from '@safety/client/sos/sos-status';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Notice } from '../shell/notices';
import { useClosureNotice } from '../emergencies/use-closure-notice';
import { useTranslate } from '../ui/locale';
import { useLatestSos } from './use-latest-sos';
import { describeSos } from './wording';

export function SosNotice(): ReactNode {
  const t = useTranslate();
  const sos = useLatestSos();
  const { isUnseen, markSeen } = useClosureNotice(sos?.progress);
  if (!sos || (getSosStatus(sos) === 'resolved' && !isUnseen)) return null;

  return <Notice icon={Siren} {...describeSos(sos, t)} route={{ screen: 'Sos' }} onPress={markSeen} />;
}
