import type { Tone } from '@safety/core/palette';
import { useState, useTransition, type ReactNode } from 'react';
import { Button } from './button';
import { confirmDiscard } from './confirmation';
import { useTranslate } from './locale';
import { Sheet } from './sheet';
import { TextField } from './text-field';

interface TextPromptProps {
  /** The sheet's title and the label of its button. */
  action: string;
  tone?: Tone;
  label: string;
  hint: string;
  maxLength: number;
  isRequired?: boolean;
  /** Resolves to whether the text was saved. If not, the sheet stays open. */
  onSubmit: (text: string) => Promise<boolean>;
  onClose: () => void;
}

export function TextPrompt({
  action,
  tone,
  isRequired = false,
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptProps): ReactNode {
  const t = useTranslate();
  const [text, setText] = useState('');
  const [isSubmitting, startSubmission] = useTransition();
  const isBlank = text.trim() === '';

  async function submitText(): Promise<void> {
    if (await onSubmit(text)) onClose();
  }

  async function confirmClosing(): Promise<void> {
    if (isBlank || (await confirmDiscard(t))) onClose();
  }

  return (
    <Sheet
      isOpen
      title={action}
      onClose={() => void confirmClosing()}
      footer={
        <Button
          label={action}
          tone={tone}
          isDisabled={isRequired && isBlank}
          isBusy={isSubmitting}
          onPress={() => startSubmission(submitText)}
        />
      }
    >
      <TextField {...fieldProps} multiline autoFocus value={text} onChangeText={setText} />
    </Sheet>
  );
}
