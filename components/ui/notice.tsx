import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ACCENT_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE, type AccentName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface NoticeProps {
  icon: IconName;
  text: string;
  accent?: AccentName;
  action?: { label: string; onPress(): void };
}

/** An inline banner. */
export function Notice({ icon, text, accent = 'orange', action }: NoticeProps): ReactElement {
  return (
    <Row gap="ms" aria-live="polite" style={[styles.notice, { backgroundColor: ACCENT_COLORS[accent] }]}>
      <Icon name={icon} color="onAccent" />
      <Row isFlexible wraps justify="flex-end" style={styles.content}>
        <Text variant="captionStrong" color="onAccent" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="button" color="onAccent" isCentered style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.ms, borderRadius: RADIUS.control },
  content: { columnGap: SPACING.ms },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingVertical: SPACING.sm },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
