import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { CloseSheet } from '@/contexts/sheets';
import { CHAT_APPS } from '@/lib/assistant/chat-apps';
import type { Recipient } from '@/lib/assistant/contacts';

import { RecipientRows } from './recipient-rows';

interface RecipientSheetProps {
  recipients: Recipient[];
  isCertain: boolean;
  /** `null` leaves the choice to WhatsApp's own list. */
  onClose: CloseSheet<Recipient | null>;
}

export function RecipientSheet({ recipients, isCertain, onClose }: RecipientSheetProps): ReactElement {
  const { t } = useTranslation('assistant');
  const fallbackLabel = t('shareChooseInApp', { app: CHAT_APPS.whatsapp.name });
  return (
    <Sheet
      title={t(isCertain ? 'whichContact' : 'didYouMean')}
      onDismiss={onClose}
      footer={<Button label={fallbackLabel} variant="outlined" onPress={() => onClose(null)} />}
    >
      <RecipientRows recipients={recipients} onSelect={onClose} />
    </Sheet>
  );
}
