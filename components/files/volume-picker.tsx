import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, getHardShadow, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import type { Volume, VolumeKind } from '@/lib/volumes/volume';

const VOLUME_ICONS: Record<VolumeKind, IconName> = { internal: 'smartphone', sd: 'sd-card', usb: 'usb' };

interface VolumePickerProps {
  selectedVolume: Volume;
  onSelect(volume: Volume): void;
}

function VolumeCard({ volume, selectedVolume, onSelect }: VolumePickerProps & { volume: Volume }): ReactElement {
  const { t } = useTranslation('fileActions');
  const styles = useStyles();
  const { formatBytes, formatVolumeName } = useFormatters();
  const name = formatVolumeName(volume);
  const isSelected = volume.id === selectedVolume.id;

  function getStatus(): string {
    if (!volume.isPathAccessible) return t('notBrowsable');
    return volume.readOnly ? t('readOnly') : t('freeSpace', { size: formatBytes(volume.freeBytes) });
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={name}
      accessibilityHint={getStatus()}
      onPress={() => onSelect(volume)}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row gap="xs">
        <Icon name={VOLUME_ICONS[volume.kind]} size={18} />
        <Text variant="labelStrong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </Row>
      <Text variant="caption" color="onSurfaceVariant" style={styles.status}>
        {getStatus()}
      </Text>
      {volume.isPathAccessible && (
        <ProgressBar
          height={10}
          ratio={1 - volume.freeBytes / volume.totalBytes}
          label={t('usedSpace', { volume: name })}
        />
      )}
    </Touchable>
  );
}

/** One card per mounted volume, two to a row. */
export function VolumePicker(pickerProps: VolumePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" gap="ms" align="stretch" wraps style={styles.picker}>
      {useVolumes().map((volume) => (
        <VolumeCard key={volume.id} volume={volume} {...pickerProps} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: SPACING.ms - BORDER_WIDTH.control,
    paddingVertical: SPACING.ms - BORDER_WIDTH.control,
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.outline, boxShadow: getHardShadow(colors.outline) },
  name: { flexShrink: 1 },
  status: { marginBottom: SPACING.xs },
}));
