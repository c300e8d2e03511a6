import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ui/button-row';
import { Sheet } from '@/components/ui/sheet';
import { PasswordField } from '@/components/ui/text-field';
import { useRuntime } from '@/contexts/runtime';
import type { CloseSheet } from '@/contexts/sheets';
import { useFormatters } from '@/hooks/use-locale';
import type { Archive } from '@/lib/archives/archive';

/** Closes with a password that decrypts `archive`, and stays open after a wrong one. */
export function PasswordSheet({
  archive,
  closeSheet,
}: {
  archive: Archive;
  closeSheet: CloseSheet<string>;
}): ReactElement {
  const { t } = useTranslation(['archives', 'common']);
  const { archives } = useRuntime();
  const { formatError } = useFormatters();
  const [password, setPassword] = useState('');
  const verification = useMutation({
    mutationFn: (candidate: string) => archives.verifyPassword(archive, candidate),
    onSuccess: (_result, candidate) => closeSheet(candidate),
    gcTime: 0,
  });

  function submitPassword(): void {
    if (password !== '') verification.mutate(password);
  }

  return (
    <Sheet
      title={t('passwordTitle')}
      subtitle={t('passwordMessage', { name: archive.file.name })}
      onDismiss={closeSheet}
      footer={
        <ButtonRow
          buttons={[
            { label: t('common:cancel'), variant: 'outlined', onPress: () => closeSheet() },
            {
              label: t('unlock'),
              icon: 'lock-open',
              isDisabled: password === '',
              isLoading: verification.isPending,
              onPress: submitPassword,
            },
          ]}
        />
      }
    >
      <PasswordField
        autoFocus
        value={password}
        error={verification.error && formatError(verification.error)}
        submitBehavior="submit"
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
    </Sheet>
  );
}
