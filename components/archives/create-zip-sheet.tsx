import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePickDirectory } from '@/components/files/directory-picker';
import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { useConfirmedDismiss } from '@/components/files/use-confirmed-dismiss';
import { ButtonRow } from '@/components/ui/button-row';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { FullBleed } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { PasswordField, TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import type { CloseSheet } from '@/contexts/sheets';
import { useTreeTotals } from '@/hooks/use-file-properties';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import { getDefaultOutputDirectory } from '@/lib/archives/output-directory';
import { getZipName, suggestZipStem, ZIP_EXTENSION, type ZipOptions } from '@/lib/archives/zip-creation';
import type { FileInfo } from '@/lib/files/file-info';
import { findNameError } from '@/lib/operations/names';

interface CreateZipSheetProps {
  files: readonly FileInfo[];
  initialDirectory?: string;
  closeSheet: CloseSheet<ZipOptions>;
}

export function CreateZipSheet({ files, initialDirectory, closeSheet }: CreateZipSheetProps): ReactElement {
  const { t } = useTranslation(['archives', 'common']);
  const { formatBytes, formatDirectory, formatErrorDetails } = useFormatters();
  const volumes = useVolumes();
  const pickDirectory = usePickDirectory();
  const [initialStem] = useState(() => suggestZipStem(files, volumes) ?? t('defaultZipName'));
  const [stem, setStem] = useState(initialStem);
  const [destinationDirectory, setDestinationDirectory] = useState(
    initialDirectory ?? getDefaultOutputDirectory(files[0].path, volumes),
  );
  const [isProtected, setIsProtected] = useState(false);
  const [password, setPassword] = useState('');
  const dismissSheet = useConfirmedDismiss(stem !== initialStem || password !== '', closeSheet);
  const name = getZipName(stem);
  const nameError = findNameError(stem.trim() === '' ? '' : name);
  const totals = useTreeTotals(files).data;
  const summary = totals
    ? `${t('common:fileCount', { count: totals.fileCount })} · ${formatBytes(totals.totalBytes)}`
    : t('common:itemCount', { count: files.length });

  async function changeDirectory(): Promise<void> {
    const path = await pickDirectory({
      title: t('saveTo'),
      confirmLabel: t('saveHere'),
      initialPath: destinationDirectory,
    });
    if (path) setDestinationDirectory(path);
  }

  return (
    <Sheet
      title={t('createZip')}
      subtitle={summary}
      onDismiss={dismissSheet}
      footer={
        <ButtonRow
          buttons={[
            { label: t('common:cancel'), variant: 'outlined', onPress: () => closeSheet() },
            {
              label: t('createZip'),
              isDisabled: nameError !== null || (isProtected && password === ''),
              onPress: () => closeSheet({ name, destinationDirectory, password: isProtected ? password : undefined }),
            },
          ]}
        />
      }
    >
      <TextField
        label={t('zipName')}
        value={stem}
        error={nameError && formatErrorDetails(nameError)}
        selectTextOnFocus
        onChangeText={setStem}
        control={
          <Text color="onSurfaceVariant" style={styles.extension}>
            {ZIP_EXTENSION}
          </Text>
        }
      />
      <FullBleed>
        <ListRow
          title={t('saveTo')}
          subtitle={formatDirectory(destinationDirectory, volumes)}
          leading={<IconTile {...FILE_APPEARANCES.directory} />}
          trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
          onPress={() => void changeDirectory()}
        />
        <SwitchRow
          title={t('protectWithPassword')}
          subtitle={t(isProtected ? 'passwordWarning' : 'passwordHint')}
          lineCount={4}
          leading={<IconTile icon="lock" accent="green" />}
          hasDivider={false}
          isOn={isProtected}
          onChange={setIsProtected}
        />
      </FullBleed>
      {isProtected && <PasswordField autoFocus value={password} onChangeText={setPassword} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ extension: { paddingHorizontal: SPACING.ms } });
