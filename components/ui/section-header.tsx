import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  control?: ReactNode;
  /** A text link at the end of the line. */
  action?: { label: string; onPress(): void };
  /** Adds the padding that lines it up with the ListRows below it. */
  isInList?: boolean;
}

export function SectionHeader({ title, control, action, isInList }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="sm" justify="space-between" style={isInList && styles.inList}>
      <Text role="heading" variant="button" color="onSurfaceVariant" style={styles.title}>
        {title}
      </Text>
      {control}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="overline" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  inList: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: 2 },
  // The negative margin gives a 48 dp target without making the line taller.
  action: { padding: SPACING.md, margin: -SPACING.md },
  title: { flexShrink: 1, fontSize: 12 },
});
