import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-locale';
import { getRelativePath, joinPath } from '@/lib/files/paths';
import type { Volume } from '@/lib/volumes/volume';

interface BreadcrumbProps {
  volume: Volume;
  directoryPath: string;
  onNavigate(directoryPath: string): void;
  controls: ReactNode;
}

/** The path from the volume's root, scrolled to its end, with a button for each ancestor. */
export function Breadcrumb({ volume, directoryPath, onNavigate, controls }: BreadcrumbProps): ReactElement {
  const { formatVolumeName } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const segments = getRelativePath(directoryPath, volume.rootPath).split('/').filter(Boolean);
  const names = [formatVolumeName(volume), ...segments];
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <Row style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        fadingEdgeLength={SPACING.lg}
        contentContainerStyle={styles.content}
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
      >
        {names.slice(0, -1).map((name, depth) => (
          <Touchable
            key={depth}
            aria-label={name}
            onPress={() => onNavigate(joinPath(volume.rootPath, ...segments.slice(0, depth)))}
            style={styles.ancestor}
          >
            <Text color="onSurfaceVariant">{name}</Text>
            <Icon name="chevron-right" size={20} />
          </Touchable>
        ))}
        <Text role="heading" aria-live="polite" variant="labelStrong">
          {names.at(-1)}
        </Text>
      </ScrollView>
      {controls}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: SPACING.xs },
  content: { alignItems: 'center', minHeight: TOUCH_TARGET_SIZE, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  ancestor: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.control,
  },
});
