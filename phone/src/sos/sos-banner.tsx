import { getSosStatus } from '@safety/client/sos/sos-status';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useOpenRoute } from '../app/navigation';
import { useClosureNotice } from '../emergencies/use-closure-notice';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { useLatestSos } from './use-latest-sos';
import { describeSos } from './wording';

export function SosBanner(): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const sos = useLatestSos();
  const { isUnseen, markSeen } = useClosureNotice(sos?.progress);
  if (!sos || (getSosStatus(sos) === 'resolved' && !isUnseen)) return null;

  function openSos(): void {
    markSeen();
    openRoute({ screen: 'Sos' });
  }

  return <Banner isFullWidth icon={Siren} {...describeSos(sos, t)} onPress={openSos} />;
}
