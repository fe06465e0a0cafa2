import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useExternalApps } from '../shell/use-external-apps';
import { IconButton } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

/** The caller must have checked that `phone` reaches nobody under duress. */
export function CallNumberButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const t = useTranslate();
  const { startCall } = useExternalApps();
  return (
    <IconButton
      icon={Phone}
      color="accent"
      variant="outline"
      label={t(messages.call, { name })}
      onPress={() => startCall(phone)}
    />
  );
}
