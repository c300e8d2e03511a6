import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BareTextInput } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { BORDER_WIDTH, getHardShadow, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useRequestLanguage } from '@/hooks/use-locale';

import { usePickRequestLanguage } from './use-pick-request-language';

export interface ComposerProps {
  text: string;
  placeholder: string;
  isSubmitting: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
  onSpeak(): void;
  inputRef?: Ref<TextInput>;
}

export function Composer({
  text,
  placeholder,
  isSubmitting,
  onChangeText,
  onSubmit,
  onSpeak,
  inputRef,
}: ComposerProps): ReactElement {
  const { t } = useTranslation('ask');
  const styles = useStyles();
  const language = useRequestLanguage();
  const pickRequestLanguage = usePickRequestLanguage();
  const hasText = text.trim() !== '';
  return (
    <Row gap="sm" style={styles.composer}>
      <Touchable
        aria-label={t('languageChip', { language: LANGUAGE_NAMES[language] })}
        hitSlop={SPACING.sm}
        onPress={pickRequestLanguage}
        style={styles.languageChip}
      >
        <Text variant="overline">{language === 'hi-Latn' ? 'Hi·En' : language}</Text>
        <Icon name="arrow-drop-down" size={18} />
      </Touchable>
      <BareTextInput
        ref={inputRef}
        aria-label={t('request')}
        value={text}
        placeholder={placeholder}
        enterKeyHint="search"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      <Touchable
        aria-label={t(hasText ? 'submit' : 'speak')}
        aria-busy={isSubmitting}
        disabled={isSubmitting}
        onPress={hasText ? onSubmit : onSpeak}
        style={styles.button}
      >
        {isSubmitting ? (
          <Spinner color="onPrimary" />
        ) : (
          <Icon name={hasText ? 'arrow-forward' : 'mic'} color="onPrimary" />
        )}
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    marginHorizontal: SPACING.md,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md + SPACING.xs,
    padding: 6,
    paddingLeft: SPACING.sm,
    borderWidth: BORDER_WIDTH.card,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: getHardShadow(colors.outline),
  },
  languageChip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 32,
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary,
  },
}));
