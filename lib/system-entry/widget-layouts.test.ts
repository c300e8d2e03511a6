import { LIGHT_THEME } from '@/constants/theme';
import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatters } from '@/lib/i18n/formatters';
import type { WidgetName } from '@/lib/services/system-entry/system-shortcuts';
import { createTestPhone } from '@/tests/utilities/test-phone';

import { parseDeepLink } from './deep-links';
import { createWidgetLayout } from './widget-layouts';
import type { WidgetNode } from './widget-node';

function flattenNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...(node.kind === 'box' ? node.children.flatMap(flattenNodes) : [])];
}

async function listNodes(widgetName: WidgetName): Promise<WidgetNode[]> {
  const i18n = createI18n('en');
  const [internalVolume] = (await createTestPhone()).storage.volumes;
  const context = { t: i18n.getFixedT('en', 'widgets'), formatters: createFormatters(i18n, 'en'), internalVolume };
  return flattenNodes(createWidgetLayout(widgetName, { ...context, colors: LIGHT_THEME.colors }));
}

async function listLinkTargets(widgetName: WidgetName): Promise<unknown[]> {
  const nodes = await listNodes(widgetName);
  return nodes.flatMap((node) => (node.kind === 'box' && node.link ? [parseDeepLink(node.link.url)] : []));
}

test('the Ask widget opens Ask, and its microphone opens Ask listening', async () => {
  expect(await listLinkTargets('AskWidget')).toEqual([{ tab: 'Ask' }, { tab: 'Ask', params: { listen: true } }]);
});

test('the storage widget opens Browse, and its button opens Clean', async () => {
  expect(await listLinkTargets('StorageWidget')).toEqual([{ tab: 'Browse' }, { tab: 'Clean' }]);
});

test('the storage widget shows the free and used space of internal storage', async () => {
  const texts = (await listNodes('StorageWidget')).flatMap((node) => (node.kind === 'text' ? [node.text] : []));
  expect(texts.map((text) => text.replace(/\s/g, ' '))).toEqual(['32 GB free', '96 GB of 128 GB used', 'Clean']);
});
