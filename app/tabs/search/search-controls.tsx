import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { BareTextInput } from '@/components/ui/text-field';
import { MAX_REQUEST_LENGTH } from '@/constants/limits';
import { BORDER_WIDTH, getHardShadow, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import type { FileType } from '@/lib/files/file-types';

const CHIP_TYPES: FileType[] = ['pdf', 'image', 'video', 'audio', 'document', 'archive', 'app'];

export function SearchField({ text, onChange }: { text: string; onChange(text: string): void }): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="search" />
      <BareTextInput
        aria-label={t('placeholder')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={onChange}
        maxLength={MAX_REQUEST_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {text !== '' && <IconButton icon="close" label={t('clearText')} onPress={() => onChange('')} />}
    </Row>
  );
}

export function TypeChips({ types, onChange }: { types: FileType[]; onChange(types: FileType[]): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {CHIP_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`type_${type}`)}
          icon={types.includes(type) ? 'check' : FILE_APPEARANCES[type].icon}
          isSelected={types.includes(type)}
          onPress={() => onChange(types.includes(type) ? types.filter((other) => other !== type) : [...types, type])}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    marginHorizontal: SPACING.md,
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.ms,
    borderWidth: BORDER_WIDTH.card,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: getHardShadow(colors.outline),
  },
  chipScroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
