import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getHardShadow, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime';
import { FooterHeightContext, SnackbarContext, type SnackbarMessage } from '@/contexts/snackbar';
import { createThemedStyles } from '@/contexts/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';

import { IconButton } from './icon-button';
import { SlideIn } from './motion';
import { Text } from './text';
import { Touchable } from './touchable';

const SNACKBAR_DURATION_MS = 5000;

interface SnackbarProps {
  message: SnackbarMessage;
  footerHeight: number;
  onDismiss(): void;
}

function Snackbar({ message, footerHeight, onDismiss }: SnackbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomInset();
  const { left, right } = useSafeAreaInsets();
  const { appEnvironment } = useRuntime().services;
  const { data: hasScreenReader } = useQuery({
    queryKey: ['screenReader'],
    queryFn: () => appEnvironment.isScreenReaderEnabled(),
  });
  const { text, action } = message;
  const isPersistent = Boolean(action && hasScreenReader);
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    if (isPersistent) return;
    const timeout = setTimeout(() => handleTimeout(), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message, isPersistent]);

  return (
    <SlideIn
      testID="snackbar"
      role="alert"
      aria-live="polite"
      style={[styles.snackbar, { bottom: bottom + footerHeight + SPACING.md, marginLeft: left, marginRight: right }]}
    >
      <Text variant="label" color="background" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <Text variant="subheading" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
      {isPersistent && <IconButton icon="close" color="background" label={t('close')} onPress={onDismiss} />}
    </SlideIn>
  );
}

export function SnackbarHost({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SnackbarContext value={setMessage}>
      <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
      {message && <Snackbar message={message} footerHeight={footerHeight} onDismiss={() => setMessage(null)} />}
    </SnackbarContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: colors.onSurface,
    boxShadow: getHardShadow(colors.outline),
  },
  text: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.ms },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
}));
