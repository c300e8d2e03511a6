import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BatteryCard, BatteryTipsCard } from '@/components/device/battery-cards';
import { CapacityGrid, MemoryCard, StorageCards } from '@/components/device/capacity-cards';
import { AppSizesCard, MobileDataCard, ScreenTimeCard, UnusedAppsCard } from '@/components/device/usage-cards';
import { Button } from '@/components/ui/button';
import { useStackNavigation } from '@/hooks/use-navigation';
import type { Query } from '@/lib/history/query';
import { DEVICE_TOPICS, type DeviceTopic } from '@/lib/intent/intent';

const TOPIC_CARDS: Record<DeviceTopic, ReactElement> = {
  battery: (
    <>
      <BatteryCard />
      <BatteryTipsCard />
    </>
  ),
  memory: (
    <CapacityGrid>
      <MemoryCard />
    </CapacityGrid>
  ),
  storage: (
    <CapacityGrid>
      <StorageCards emphasisesFree />
    </CapacityGrid>
  ),
  app_sizes: <AppSizesCard />,
  unused_apps: <UnusedAppsCard />,
  screen_time: <ScreenTimeCard />,
  data_usage: <MobileDataCard />,
};

/** Answers a `device_info` request with the cards of Phone status. A request without a topic gets the battery. */
export function DeviceReply({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation('phoneStatus');
  const navigation = useStackNavigation();
  const topic = DEVICE_TOPICS.find((deviceTopic) => deviceTopic === query.intent.action) ?? 'battery';
  return (
    <>
      {TOPIC_CARDS[topic]}
      {topic === 'storage' && (
        <Button label={t('freeUpSpace')} onPress={() => navigation.popTo('Tabs', { screen: 'Clean' })} />
      )}
      <Button label={t('seeFullStatus')} variant="outlined" onPress={() => navigation.navigate('PhoneStatus')} />
    </>
  );
}
