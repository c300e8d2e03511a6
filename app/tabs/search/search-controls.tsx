import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { BareTextInput } from '@/components/ui/text-field';
import { MAX_REQUEST_LENGTH } from '@/constants/limits';
import { BORDER_WIDTH, getHardShadow, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useHasCompactHeight } from '@/hooks/use-compact-height';
import type { FileType } from '@/lib/files/file-types';

const CHIP_TYPES: FileType[] = ['pdf', 'image', 'video', 'audio', 'document', 'archive', 'app'];
const MIN_FIELD_WIDTH = 220;

interface SearchControlsProps {
  text: string;
  types: FileType[];
  onChangeText(text: string): void;
  onChangeTypes(types: FileType[]): void;
}

/** In a short window the field and the chips share a row, which leaves the height to the list. */
export function SearchControls({ text, types, onChangeText, onChangeTypes }: SearchControlsProps): ReactElement {
  const styles = useStyles();
  const isRow = useHasCompactHeight();
  return (
    <View style={isRow && styles.row}>
      <View style={isRow ? styles.fieldInRow : styles.fieldInColumn}>
        <SearchField text={text} onChange={onChangeText} />
      </View>
      <View style={isRow && styles.chipsInRow}>
        <TypeChips types={types} onChange={onChangeTypes} />
      </View>
    </View>
  );
}

function SearchField({ text, onChange }: { text: string; onChange(text: string): void }): ReactElement {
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

function TypeChips({ types, onChange }: { types: FileType[]; onChange(types: FileType[]): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fieldInColumn: { padding: SPACING.md, paddingBottom: SPACING.sm },
  fieldInRow: { flex: 1, minWidth: MIN_FIELD_WIDTH, paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
  chipsInRow: { flex: 1 },
  field: {
    paddingLeft: SPACING.ms,
    borderWidth: BORDER_WIDTH.card,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: getHardShadow(colors.outline),
  },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
