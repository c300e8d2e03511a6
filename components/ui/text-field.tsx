import { useEffect, useRef, useState, type ComponentPropsWithRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { getFontStyle } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/contexts/theme';

import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

/** Android ignores a request for the keyboard until the window of a new sheet has the input focus. */
const AUTO_FOCUS_DELAY_MS = 200;

/** A TextInput in the app's type and colours, without a frame. */
export function BareTextInput({ style, ...inputProps }: ComponentPropsWithRef<typeof TextInput>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontFamily, fontSize } = getFontStyle('body', inputProps.value || inputProps.placeholder);
  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize }, style]}
    />
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  control?: ReactNode;
}

export function TextField({ label, error, control, autoFocus, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!autoFocus) return;
    const timeout = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [autoFocus]);
  return (
    <Column gap="xs">
      <Text variant="overline" color="onSurfaceVariant">
        {label}
      </Text>
      <Row style={[styles.frame, Boolean(error) && styles.invalidFrame]}>
        <BareTextInput ref={inputRef} aria-label={label} {...inputProps} />
        {control}
      </Row>
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="captionStrong" color="error">
          {error}
        </Text>
      )}
    </Column>
  );
}

export function PasswordField(fieldProps: Omit<TextFieldProps, 'label' | 'control'>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...fieldProps}
      label={t('password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      control={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingLeft: SPACING.ms,
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  invalidFrame: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 0,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
