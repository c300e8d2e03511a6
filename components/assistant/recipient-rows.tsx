import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile, TILE_SIZE } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { FullBleed } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ACCENT_COLORS, BORDER_WIDTH, ON_ACCENT_COLOR, RADIUS } from '@/constants/theme';
import type { Recipient } from '@/lib/assistant/contacts';
import { sumBy } from '@/lib/collections';

const AVATAR_ACCENTS = ['cyan', 'violet', 'pink', 'green', 'orange', 'lime', 'yellow'] as const;
const TRANSLATED_NUMBER_LABELS = ['mobile', 'home', 'work'] as const;
const FIRST_LETTER = /\p{L}\p{M}*/u;

function getInitials(displayName: string): string {
  return displayName
    .split(' ')
    .flatMap((word) => word.match(FIRST_LETTER) ?? [])
    .slice(0, 2)
    .join('');
}

export function Avatar({ displayName, size = TILE_SIZE }: { displayName: string; size?: number }): ReactElement {
  const initials = getInitials(displayName);
  if (!initials) return <IconTile icon="dialpad" accent="green" size={size} />;
  const accent = AVATAR_ACCENTS[sumBy([...displayName], (letter) => letter.charCodeAt(0)) % AVATAR_ACCENTS.length];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: ACCENT_COLORS[accent] }]}>
      <Text variant={size > TILE_SIZE ? 'title' : 'heading'} color="onAccent" allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

/** Returns a function that gives "Mobile · 98765 43210". */
export function useFormatRecipientNumber(): (recipient: Recipient) => string {
  const { t } = useTranslation('assistant');
  return ({ label, number }) => {
    const knownLabel = TRANSLATED_NUMBER_LABELS.find((candidate) => candidate === label);
    return [knownLabel ? t(`number_${knownLabel}`) : label, number].filter(Boolean).join(' · ');
  };
}

interface RecipientRowsProps {
  recipients: Recipient[];
  onSelect(recipient: Recipient): void;
}

export function RecipientRows({ recipients, onSelect }: RecipientRowsProps): ReactElement {
  const formatNumber = useFormatRecipientNumber();
  return (
    <FullBleed>
      {recipients.map((recipient, rowIndex) => (
        <ListRow
          key={rowIndex}
          aria-label={`${recipient.displayName}, ${formatNumber(recipient)}`}
          title={recipient.displayName}
          subtitle={formatNumber(recipient)}
          leading={<Avatar displayName={recipient.displayName} />}
          trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
          hasDivider={rowIndex < recipients.length - 1}
          onPress={() => onSelect(recipient)}
        />
      ))}
    </FullBleed>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH.control,
    borderColor: ON_ACCENT_COLOR,
    borderRadius: RADIUS.control,
  },
});
