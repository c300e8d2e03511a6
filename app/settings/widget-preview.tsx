import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import type { WidgetName } from '@/lib/services/system-entry/system-shortcuts';
import { createWidgetLayout } from '@/lib/system-entry/widget-layouts';
import type { BoxStyle, WidgetNode } from '@/lib/system-entry/widget-node';

function convertDimension(dimension: BoxStyle['width']): DimensionValue | undefined {
  return dimension === 'match_parent' ? '100%' : dimension;
}

function WidgetNodeView({ node }: { node: WidgetNode }): ReactElement {
  if (node.kind === 'svg') return <SvgXml xml={node.svg} width={node.size} height={node.size} />;
  if (node.kind === 'text') {
    return (
      <Text variant={node.variant} numberOfLines={1} allowFontScaling={false} style={{ color: node.color }}>
        {node.text}
      </Text>
    );
  }
  const { style, children } = node;
  return (
    <View style={{ ...style, width: convertDimension(style.width), height: convertDimension(style.height) }}>
      {children.map((child, childIndex) => (
        <WidgetNodeView key={childIndex} node={child} />
      ))}
    </View>
  );
}

/** Draws the layout that the launcher gets, with this phone's figures. */
export function WidgetPreview({ widgetName, label }: { widgetName: WidgetName; label: string }): ReactElement {
  const { t } = useTranslation('widgets');
  const { colors } = useTheme();
  const formatters = useFormatters();
  const [internalVolume] = useVolumes();
  return (
    <View accessible role="img" aria-label={label}>
      <WidgetNodeView node={createWidgetLayout(widgetName, { t, formatters, colors, internalVolume })} />
    </View>
  );
}
