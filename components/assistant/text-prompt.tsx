import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { MAX_REQUEST_LENGTH } from '@/constants/limits';

/** Asks for a value that the request left out. */
export function TextPrompt({ label, onSubmit }: { label: string; onSubmit(text: string): void }): ReactElement {
  const { t } = useTranslation('assistant');
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';
  const submitText = (): void => void (isEmpty || onSubmit(text.trim()));
  return (
    <>
      <TextField
        label={label}
        value={text}
        maxLength={MAX_REQUEST_LENGTH}
        returnKeyType="go"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={t('continue')} isDisabled={isEmpty} onPress={submitText} />
    </>
  );
}
