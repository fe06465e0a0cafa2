import type { Translate } from '@safety/core/i18n';
import type { Tone } from '@safety/core/palette';
import { without } from 'es-toolkit';
import { useEffect, useId, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { Banner } from './banner';
import { Button } from './button';
import { useTranslate } from './locale';
import { commonMessages } from './messages';
import { Overlay } from './overlay';
import { Panel } from './panel';
import { Stack } from './stack';
import { Text } from './text';
import { SPACING } from './theme';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  /** Consequences that the user must see, each shown as a caution. */
  warnings?: string[];
  confirmLabel: string;
  cancelLabel?: string;
  /** The tone of the confirming button. */
  tone?: Tone;
}

interface ConfirmationState {
  request: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  hostIds: string[];
}

const confirmationStore = createStore<ConfirmationState>(() => ({ request: null, hostIds: [] }));

/** Shows a dialog and resolves to whether the user confirmed. A dialog that is already open is cancelled. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) => confirmationStore.setState({ request: { ...options, resolve } }));
}

/** Asks whether unsaved input may be lost. */
export function confirmDiscard(t: Translate): Promise<boolean> {
  return requestConfirmation({
    title: t(commonMessages.discardTitle),
    confirmLabel: t(commonMessages.discard),
    cancelLabel: t(commonMessages.keepEditing),
    tone: 'danger',
  });
}

export function cancelConfirmation(): void {
  closeConfirmation(false);
}

function closeConfirmation(isConfirmed: boolean): void {
  confirmationStore.getState().request?.resolve(isConfirmed);
  confirmationStore.setState({ request: null });
}

/** The host that mounted last renders the dialog, because iOS presents a second modal only from inside the first. */
export function ConfirmationHost(): ReactNode {
  const t = useTranslate();
  const hostId = useId();
  const { bottom } = useSafeAreaInsets();
  const request = useStore(confirmationStore, (state) =>
    state.hostIds.at(-1) === hostId ? state.request : null,
  );

  useEffect(() => {
    confirmationStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => confirmationStore.setState(({ hostIds }) => ({ hostIds: without(hostIds, hostId) }));
  }, [hostId]);

  if (!request) return null;
  const {
    title,
    message,
    warnings = [],
    confirmLabel,
    cancelLabel = t(commonMessages.cancel),
    tone,
  } = request;
  return (
    <Overlay label={title} onClose={cancelConfirmation}>
      <Panel style={[styles.dialog, { marginBottom: SPACING.lg + bottom }]}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false}>
          <Stack>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {warnings.map((warning) => (
              <Banner key={warning} tone="caution" title={warning} />
            ))}
            {message !== undefined && <Text color="secondary">{message}</Text>}
          </Stack>
        </ScrollView>
        <Stack gap="sm">
          <Button label={confirmLabel} tone={tone} onPress={() => closeConfirmation(true)} />
          <Button label={cancelLabel} variant="outline" tone="neutral" onPress={cancelConfirmation} />
        </Stack>
      </Panel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, gap: SPACING.xl, marginHorizontal: SPACING.lg },
});
