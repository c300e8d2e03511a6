import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileThumbnail } from '@/components/files/file-thumbnail';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { FullBleed, ScrollContent } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAppPackageInfo } from '@/hooks/use-file-previews';
import type { FileInfo } from '@/lib/files/file-info';

import { FailedPreview } from './preview-states';

const FIRST_NAMED_API_LEVEL = 21;
const ANDROID_VERSIONS = [
  '5',
  '5.1',
  '6',
  '7',
  '7.1',
  '8',
  '8.1',
  '9',
  '10',
  '11',
  '12',
  '12L',
  '13',
  '14',
  '15',
  '16',
];

function Property({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible gap="md" align="flex-start">
      <Text color="onSurfaceVariant">{label}</Text>
      <Text variant="labelStrong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

export function AppPackageView({ file }: { file: FileInfo }): ReactElement {
  const { t } = useTranslation('preview');
  const { data: info, error } = useAppPackageInfo(file);
  if (error) return <FailedPreview path={file.path} error={error} />;
  if (!info) return <SkeletonRows />;
  const version: string | undefined = ANDROID_VERSIONS[info.minSdkVersion - FIRST_NAMED_API_LEVEL];
  return (
    <ScrollContent>
      <Card variant="primary">
        <Row gap="ms">
          <FileThumbnail file={file} size={72} />
          <Column isFlexible>
            <Text role="heading" variant="leadStrong">
              {info.label}
            </Text>
            <Text selectable variant="caption" color="onSurfaceVariant">
              {info.packageName}
            </Text>
          </Column>
        </Row>
        {info.versionName !== null && <Property label={t('version')} value={info.versionName} />}
        <Property label={t('installedVersion')} value={info.installedVersionName ?? t('notInstalled')} />
        <Property
          label={t('minimumAndroid')}
          value={version ? t('androidVersion', { version }) : t('apiLevel', { level: info.minSdkVersion })}
        />
      </Card>
      <Notice icon="shield" accent="yellow" text={t('packageWarning')} />
      <FullBleed>
        <SectionHeader isInList title={t('permissions')} />
        {info.permissionLabels.length === 0 && <ListRow title={t('noPermissions')} />}
        {info.permissionLabels.map((label) => (
          <ListRow key={label} title={label} lineCount={3} leading={<Icon name="key" color="onSurfaceVariant" />} />
        ))}
      </FullBleed>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, textAlign: 'right' } });
