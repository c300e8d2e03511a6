import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface FileFactsProps {
  directoryName?: string;
  /** The size and the date, say. */
  facts: string;
}

/** One line, "directory · facts", in which a long `directoryName` is truncated before `facts` is. */
export function FileFacts({ directoryName, facts }: FileFactsProps): ReactElement {
  return (
    <Row align="baseline" style={styles.shrinking}>
      {directoryName !== undefined && (
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.shrinking}>
          {directoryName}
        </Text>
      )}
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.facts}>
        {directoryName === undefined ? facts : `\u00a0· ${facts}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 }, facts: { flexShrink: 0, maxWidth: '100%' } });
