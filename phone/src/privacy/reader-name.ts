import type { Translate } from '@safety/core/i18n';
import type { Reader } from '@safety/core/privacy/records';
import { accessMessages } from './access-messages';

export function formatReaderName({ type, name }: Reader, t: Translate): string {
  return type === 'smsGateway' || type === 'voiceService' ? t(accessMessages[type]) : name;
}
