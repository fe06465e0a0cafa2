import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';

export function UnsentAnnunciator(): ReactNode {
  const t = useTranslate();
  return <Annunciator tone="caution" icon={CloudUpload} label={t(commonMessages.notSent)} />;
}
