import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';
import { useDevice } from './hooks';
import { messages } from './messages';

/** Replaces a screen that throws with a message, and leaves its header and the tab bar working. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactNode {
  const { reportError } = useDevice();
  return (
    <ErrorBoundary FallbackComponent={ScreenFallback} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
}

/** Hides a part of a screen that throws, and leaves the rest working. */
export function PartBoundary({ children }: PropsWithChildren): ReactNode {
  const { reportError } = useDevice();
  return (
    <ErrorBoundary fallback={null} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
}

/** Renders a fixed list of components, each in its own boundary. */
export function IsolatedParts({ components }: { components: ComponentType[] }): ReactNode {
  return components.map((Part, index) => (
    <PartBoundary key={index}>
      <Part />
    </PartBoundary>
  ));
}

function ScreenFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useTranslate();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        iconColor="caution"
        title={t(messages.screenFailed)}
        message={t(messages.screenFailedHint)}
        action={{ label: t(commonMessages.retry), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
