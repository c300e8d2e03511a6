import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ButtonProps } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Illustration } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

interface SpeechNoticeSheetProps {
  icon: IconName;
  cornerIcon?: IconName;
  title: string;
  message: string;
  dismissButton: ButtonProps;
  action?: ButtonProps;
  children?: ReactNode;
}

export function SpeechNoticeSheet({
  icon,
  cornerIcon = 'priority-high',
  title,
  message,
  dismissButton,
  action,
  children,
}: SpeechNoticeSheetProps): ReactElement {
  const styles = useStyles();
  const buttons: ButtonProps[] = action ? [{ ...dismissButton, variant: 'outlined' }, action] : [dismissButton];
  return (
    <Sheet title={title} subtitle={message} onDismiss={dismissButton.onPress} footer={<ButtonRow buttons={buttons} />}>
      <View style={styles.panel}>
        <Illustration icon={icon} accent="cyan" cornerIcon={cornerIcon} cornerAccent="yellow" />
      </View>
      {children}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { paddingTop: SPACING.md, borderRadius: RADIUS.card, backgroundColor: colors.primaryContainer },
}));
