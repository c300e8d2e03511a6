import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BORDER_WIDTH, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import { getBaseName, getParentPath, isSameOrDescendant } from '@/lib/files/paths';
import { findVolumeOfPath } from '@/lib/volumes/volume';

import type { ChosenFiles, SelectionFacts } from './chosen-files';

const ARROW_SIZE = 24;

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column isFlexible accessible>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="labelStrong" numberOfLines={2}>
        {value}
      </Text>
    </Column>
  );
}

/** Returns a function that names the deepest directory containing all of `directories`: "SD card › Camera". */
function useFormatCommonDirectory(): (directories: string[]) => string {
  const { t } = useTranslation('transfers');
  const { formatVolumeName } = useFormatters();
  const volumes = useVolumes();
  return (directories) => {
    let commonPath = directories[0] ?? '';
    for (const directory of directories) {
      while (commonPath !== '' && !isSameOrDescendant(directory, commonPath)) commonPath = getParentPath(commonPath);
    }
    const volume = findVolumeOfPath(volumes, commonPath);
    if (!volume) return t('count_directory', { count: directories.length });
    const volumeName = formatVolumeName(volume);
    return commonPath === volume.rootPath ? volumeName : `${volumeName} › ${getBaseName(commonPath)}`;
  };
}

export function ConfirmSummary({ chosen, facts }: { chosen: ChosenFiles; facts: SelectionFacts }): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  const styles = useStyles();
  const { formatBytes, formatVolumeName } = useFormatters();
  const formatCommonDirectory = useFormatCommonDirectory();
  const { targetDirectories = [], addedBytes, fileCount } = facts;
  const targetVolume = findVolumeOfPath(useVolumes(), targetDirectories[0] ?? '');
  const from = <Fact label={t('from')} value={formatCommonDirectory([...chosen.sourceDirectories])} />;
  const sizeText = formatBytes(chosen.totalBytes);
  const hasDirectory = fileCount !== undefined && chosen.categories.has('directory');
  const totalSize = (
    <Fact
      label={t('totalSize')}
      value={hasDirectory ? `${sizeText} · ${t('common:fileCount', { count: fileCount })}` : sizeText}
    />
  );

  if (!targetVolume) {
    return (
      <Card variant="primary">
        <Row gap="ms" align="flex-start">
          {from}
          {totalSize}
        </Row>
      </Card>
    );
  }
  return (
    <Card variant="primary">
      <Row gap="sm" align="flex-start">
        {from}
        <View style={styles.arrow}>
          <Icon name="arrow-forward" size={ARROW_SIZE} />
        </View>
        <Fact label={t('to')} value={formatCommonDirectory(targetDirectories)} />
      </Row>
      <View style={styles.divider} />
      <Row gap="sm" align="flex-start">
        {totalSize}
        <View style={styles.arrow} />
        {addedBytes !== undefined && (
          <Fact
            label={t('leftOn', { volume: formatVolumeName(targetVolume) })}
            value={formatBytes(Math.max(targetVolume.freeBytes - addedBytes, 0))}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  arrow: { width: ARROW_SIZE + SPACING.sm, alignSelf: 'center' },
  divider: { height: BORDER_WIDTH.divider, backgroundColor: colors.outlineVariant },
}));
