import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { BORDER_WIDTH, getHardShadow, ON_ACCENT_COLOR, RADIUS, SPACING, type AccentName } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-locale';

import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface IllustrationProps {
  icon: IconName;
  accent: AccentName;
  /** A smaller tile on the corner. */
  cornerIcon?: IconName;
  cornerAccent?: AccentName;
}

export function Illustration({ icon, accent, cornerIcon, cornerAccent = 'red' }: IllustrationProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.illustration}>
      <IconTile icon={icon} accent={accent} size={112} style={styles.mainTile} />
      {cornerIcon && <IconTile icon={cornerIcon} accent={cornerAccent} size={44} style={styles.cornerTile} />}
    </View>
  );
}

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Fills its parent, and scrolls when that is too short. */
export function EmptyState({ title, message, action, children, ...illustration }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Illustration {...illustration} />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

/** The state of a screen whose read failed: the cause, that nothing was lost, and Retry. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  return (
    <EmptyState
      icon="folder"
      accent="orange"
      cornerIcon="priority-high"
      title={t('errorTitle')}
      message={`${formatError(error)} ${t('filesAreSafe')}`}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.ms, padding: SPACING.lg },
  illustration: { alignSelf: 'center', padding: SPACING.md, marginBottom: SPACING.sm },
  mainTile: {
    borderWidth: BORDER_WIDTH.card,
    borderRadius: RADIUS.card,
    boxShadow: getHardShadow(isDark ? colors.outline : ON_ACCENT_COLOR, 7),
    transform: [{ rotate: '-6deg' }],
  },
  cornerTile: { position: 'absolute', top: -4, right: -6, transform: [{ rotate: '10deg' }] },
  action: { marginTop: SPACING.sm, minWidth: 200 },
}));
