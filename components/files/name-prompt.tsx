import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ui/button-row';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useRuntime } from '@/contexts/runtime';
import { useOpenSheet, type CloseSheet } from '@/contexts/sheets';
import { useFormatters } from '@/hooks/use-locale';
import { AppError } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { getExtension, getParentPath, getPathKey, joinPath } from '@/lib/files/paths';
import { findNameError } from '@/lib/operations/names';

import { useConfirmedDismiss } from './use-confirmed-dismiss';

interface NamePromptProps {
  /** The entry that is being renamed. Without it, the prompt names a new directory. */
  file?: FileInfo;
  /** Resolves to the result of the sheet. Its failure is shown under the field, which keeps its text. */
  submitName(name: string): Promise<string>;
  closeSheet: CloseSheet<string>;
}

function getStemLength({ name, isDirectory }: FileInfo): number {
  return isDirectory || getExtension(name) === '' ? name.length : name.lastIndexOf('.');
}

function NamePrompt({ file, submitName, closeSheet }: NamePromptProps): ReactElement {
  const { t } = useTranslation(['fileActions', 'common']);
  const { formatErrorDetails, formatError } = useFormatters();
  const [text, setText] = useState(file?.name ?? '');
  const [initialSelection, setInitialSelection] = useState(file && { start: 0, end: getStemLength(file) });
  const submission = useMutation({ mutationFn: submitName, onSuccess: (result) => closeSheet(result) });
  const name = text.trim();
  const nameError = name === '' ? null : findNameError(name);
  const canSubmit = name !== '' && name !== file?.name && !nameError && !submission.isPending;
  const dismissSheet = useConfirmedDismiss(name !== '' && text !== file?.name, closeSheet);

  function submitText(): void {
    if (canSubmit) submission.mutate(name);
  }

  return (
    <Sheet
      title={t(file ? 'action_rename' : 'newDirectory')}
      onDismiss={dismissSheet}
      footer={
        <ButtonRow
          buttons={[
            { label: t('common:cancel'), variant: 'outlined', onPress: () => closeSheet() },
            { label: t(file ? 'action_rename' : 'create'), isDisabled: !canSubmit, onPress: submitText },
          ]}
        />
      }
    >
      <TextField
        label={t('nameLabel')}
        value={text}
        error={nameError ? formatErrorDetails(nameError) : submission.error && formatError(submission.error)}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        selection={initialSelection}
        onPressIn={() => setInitialSelection(undefined)}
        onChangeText={(nextText) => {
          setInitialSelection(undefined);
          setText(nextText);
          submission.reset();
        }}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}

/** Returns a function that asks for a name, creates that directory and resolves to its path. */
export function useCreateDirectory(): (parentPath: string) => Promise<string | undefined> {
  const { operationEngine } = useRuntime();
  const openSheet = useOpenSheet();
  return (parentPath) =>
    openSheet<string>((closeSheet) => (
      <NamePrompt submitName={(name) => operationEngine.createDirectory(parentPath, name)} closeSheet={closeSheet} />
    ));
}

/** Returns a function that resolves to a valid new name for `file` that no other entry of its directory has. */
export function useRequestNewName(): (file: FileInfo) => Promise<string | undefined> {
  const { fileSystem } = useRuntime().services;
  const openSheet = useOpenSheet();

  async function verifyNameIsFree(file: FileInfo, name: string): Promise<string> {
    const path = joinPath(getParentPath(file.path), name);
    const isCaseChange = getPathKey(name) === getPathKey(file.name);
    if (!isCaseChange && (await fileSystem.getFileInfo(path))) throw new AppError('already_exists', { path });
    return name;
  }

  return (file) =>
    openSheet<string>((closeSheet) => (
      <NamePrompt file={file} submitName={(name) => verifyNameIsFree(file, name)} closeSheet={closeSheet} />
    ));
}
