import type { TFunction } from 'i18next';

import { BORDER_WIDTH, RADIUS, SHADOW_OFFSET, SPACING, TOUCH_TARGET_SIZE, type ThemeColors } from '@/constants/theme';
import type { Formatters } from '@/lib/i18n/formatters';
import type { WidgetName } from '@/lib/services/system-entry/system-shortcuts';
import type { Volume } from '@/lib/volumes/volume';

import { ASK_LINK, BROWSE_LINK, CLEAN_LINK, LISTEN_LINK } from './deep-links';
import type { BoxStyle, WidgetLink, WidgetNode } from './widget-node';

export interface WidgetContext {
  t: TFunction<'widgets'>;
  formatters: Formatters;
  colors: ThemeColors;
  internalVolume: Volume;
}

const FILL: BoxStyle = { width: 'match_parent', height: 'match_parent' };
const CENTERED: BoxStyle = { alignItems: 'center', justifyContent: 'center' };
const BAR_HEIGHT = 16;
const BUTTON_HEIGHT = TOUCH_TARGET_SIZE - 2 * BORDER_WIDTH.control;

function createBox(style: BoxStyle, children: WidgetNode[] = [], link?: WidgetLink): WidgetNode {
  return { kind: 'box', style, children, link };
}

/** A border is the padding of an outer box, because an Android border takes no space in the layout. */
function createOutline(colors: ThemeColors, style: BoxStyle, content: WidgetNode, link?: WidgetLink): WidgetNode {
  const outline = { padding: BORDER_WIDTH.control, borderRadius: RADIUS.control, backgroundColor: colors.onSurface };
  return createBox({ ...outline, ...style }, [content], link);
}

function createCard(colors: ThemeColors, style: BoxStyle, children: WidgetNode[]): WidgetNode {
  const shadowWidth = BORDER_WIDTH.card + SHADOW_OFFSET;
  const frame = { padding: BORDER_WIDTH.card, paddingRight: shadowWidth, paddingBottom: shadowWidth };
  return createBox({ ...frame, width: 'match_parent', borderRadius: RADIUS.card, backgroundColor: colors.outline }, [
    createBox(
      { ...style, width: 'match_parent', borderRadius: RADIUS.control, backgroundColor: colors.surface },
      children,
    ),
  ]);
}

function createButton(colors: ThemeColors, style: BoxStyle, content: WidgetNode, link: WidgetLink): WidgetNode {
  const face = { ...CENTERED, ...style, height: BUTTON_HEIGHT, borderRadius: 2, backgroundColor: colors.primary };
  return createOutline(colors, {}, createBox(face, [content]), link);
}

function drawMicrophone(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <rect x="9" y="2" width="6" height="12" rx="3" fill="${color}"/>
    <path d="M6 11a6 6 0 0 0 12 0M12 17v5" fill="none" stroke="${color}" stroke-width="2"/>
  </svg>`;
}

function createAskWidget({ t, colors }: WidgetContext): WidgetNode {
  const prompt = createBox(
    { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
    [
      { kind: 'text', text: 'Almari', variant: 'overline', color: colors.primary },
      { kind: 'text', text: t('askPrompt'), variant: 'label', color: colors.onSurface },
    ],
    { url: ASK_LINK, label: t('askPrompt') },
  );
  const microphone = createButton(
    colors,
    { width: BUTTON_HEIGHT },
    { kind: 'svg', svg: drawMicrophone(colors.onPrimary), size: 24 },
    { url: LISTEN_LINK, label: t('askByVoice') },
  );
  return createCard(colors, { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs }, [prompt, microphone]);
}

function createStorageWidget({ t, formatters, colors, internalVolume }: WidgetContext): WidgetNode {
  const { totalBytes, freeBytes } = internalVolume;
  const usedPercent = Math.round(100 * (1 - freeBytes / totalBytes));
  const freeText = t('freeSpace', { size: formatters.formatBytes(freeBytes) });
  const usedText = t('usedSpace', {
    used: formatters.formatBytes(totalBytes - freeBytes),
    total: formatters.formatBytes(totalBytes),
  });
  const summary = createBox(
    { flex: 1, paddingRight: SPACING.sm },
    [
      { kind: 'text', text: freeText, variant: 'heading', color: colors.onSurface },
      { kind: 'text', text: usedText, variant: 'caption', color: colors.onSurfaceVariant },
    ],
    { url: BROWSE_LINK, label: `${freeText}, ${usedText}` },
  );
  const cleanButton = createButton(
    colors,
    { paddingHorizontal: SPACING.ms },
    { kind: 'text', text: t('clean'), variant: 'button', color: colors.onPrimary },
    { url: CLEAN_LINK, label: t('clean') },
  );
  const bar = createOutline(
    colors,
    { width: 'match_parent', height: BAR_HEIGHT, marginVertical: SPACING.xs },
    createBox({ ...FILL, flexDirection: 'row' }, [
      createBox({ flex: usedPercent, height: 'match_parent', backgroundColor: colors.outline }),
      createBox({ flex: 100 - usedPercent, height: 'match_parent', backgroundColor: colors.surfaceVariant }),
    ]),
  );
  return createCard(colors, { padding: SPACING.ms }, [
    createBox({ width: 'match_parent', flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.xs }, [
      summary,
      cleanButton,
    ]),
    bar,
  ]);
}

/** Returns the widget as wide as its cell, and centred in its height. */
export function createWidgetLayout(widgetName: WidgetName, context: WidgetContext): WidgetNode {
  const card = widgetName === 'AskWidget' ? createAskWidget(context) : createStorageWidget(context);
  return createBox({ ...FILL, justifyContent: 'center' }, [card]);
}
