import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../shell/requests';
import { useAnnouncement } from '../ui/announcements';
import { Banner } from '../ui/banner';
import { Icon, type IconComponent } from '../ui/icon';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';

interface TestStepProps {
  icon: IconComponent;
  title: string;
  hint: string;
  /** The failure of the step's last request. */
  error: Error | null;
  /** The step's buttons. */
  children: ReactNode;
}

export function TestStep({ icon, title, hint, error, children }: TestStepProps): ReactNode {
  const t = useTranslate();
  useAnnouncement(title);
  return (
    <Screen footer={children}>
      <Stack style={styles.content}>
        <Icon icon={icon} size={56} color="accent" />
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {hint}
        </Text>
      </Stack>
      {error && <Banner tone="danger" title={describeError(error, t)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
