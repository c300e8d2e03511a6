import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { useVoiceInput } from '@/components/voice/use-voice-input';
import { MAX_REQUEST_LENGTH } from '@/constants/limits';
import { useRunAction } from '@/hooks/use-run-action';

/** Asks for a value that the request left out. */
export function TextPrompt({ label, onSubmit }: { label: string; onSubmit(text: string): void }): ReactElement {
  const { t } = useTranslation(['assistant', 'ask']);
  const listenForText = useVoiceInput();
  const runAction = useRunAction();
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';

  function submitText(): void {
    if (!isEmpty) onSubmit(text.trim());
  }

  async function submitSpokenText(): Promise<void> {
    const spokenText = await listenForText();
    if (spokenText) onSubmit(spokenText);
  }

  return (
    <>
      <TextField
        label={label}
        value={text}
        maxLength={MAX_REQUEST_LENGTH}
        returnKeyType="go"
        control={
          <IconButton icon="mic" color="primary" label={t('ask:speak')} onPress={() => runAction(submitSpokenText)} />
        }
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={t('continue')} isDisabled={isEmpty} onPress={submitText} />
    </>
  );
}
