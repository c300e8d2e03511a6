import type { ReactElement, ReactNode } from 'react';

import type { ButtonProps } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Illustration } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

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
  const buttons: ButtonProps[] = action ? [{ ...dismissButton, variant: 'outlined' }, action] : [dismissButton];
  return (
    <Sheet title={title} onDismiss={dismissButton.onPress} footer={<ButtonRow buttons={buttons} />}>
      <Illustration icon={icon} accent="cyan" cornerIcon={cornerIcon} cornerAccent="yellow" />
      <Text isCentered>{message}</Text>
      {children}
    </Sheet>
  );
}
