import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget, type ColorProp, type FlexWidgetStyle } from 'react-native-android-widget';

import { getFontStyle, TEXT_VARIANTS } from '@/constants/typography';
import type { WidgetNode } from '@/lib/system-entry/widget-node';

/** Returns elements for the widget library, which reads them itself instead of mounting them with React. */
export function renderWidgetNode(node: WidgetNode, key = 0): ReactElement {
  if (node.kind === 'svg')
    return <SvgWidget key={key} svg={node.svg} style={{ width: node.size, height: node.size }} />;
  if (node.kind === 'text') {
    const { fontSize, weight } = TEXT_VARIANTS[node.variant];
    const isUppercase = getFontStyle(node.variant).textTransform === 'uppercase';
    return (
      <TextWidget
        key={key}
        text={isUppercase ? node.text.toUpperCase() : node.text}
        maxLines={1}
        truncate="END"
        style={{ fontSize, fontFamily: `archivo-${weight}`, color: node.color as ColorProp }}
      />
    );
  }
  const { style, link, children } = node;
  return (
    <FlexWidget
      key={key}
      // LinearLayout shares out only the width that is left after each child's own.
      style={{ ...style, ...(style.flex !== undefined && { width: 0 }) } as FlexWidgetStyle}
      clickAction={link && 'OPEN_URI'}
      clickActionData={link && { uri: link.url }}
      accessibilityLabel={link?.label}
    >
      {children.map(renderWidgetNode)}
    </FlexWidget>
  );
}
