import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './stack';
import { Text } from './text';

import { SPACING } from '@/constants/theme';

interface SectionHeaderProps {
  title: string;
  control?: ReactNode;
  /** Adds the padding that lines it up with the ListRows below it. */
  isInList?: boolean;
}

export function SectionHeader({ title, control, isInList }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="sm" justify="space-between" style={isInList && styles.inList}>
      <Text role="heading" variant="button" color="onSurfaceVariant" style={styles.title}>
        {title}
      </Text>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  inList: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: 2 },
  title: { flexShrink: 1, fontSize: 12 },
});
