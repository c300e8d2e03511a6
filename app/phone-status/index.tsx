import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BatteryCard, BatteryTipsCard } from '@/components/device/battery-cards';
import { CapacityGrid, MemoryCard, StorageCards } from '@/components/device/capacity-cards';
import { AppSizesCard, MobileDataCard, ScreenTimeCard, UnusedAppsCard } from '@/components/device/usage-cards';
import { Header } from '@/components/ui/header';
import { Screen, ScrollContent } from '@/components/ui/screen';

export function PhoneStatusScreen(): ReactElement {
  const { t } = useTranslation('phoneStatus');
  return (
    <Screen header={<Header title={t('title')} />}>
      <ScrollContent>
        <BatteryCard />
        <CapacityGrid>
          <MemoryCard />
          <StorageCards />
        </CapacityGrid>
        <BatteryTipsCard />
        <ScreenTimeCard />
        <MobileDataCard />
        <AppSizesCard />
        <UnusedAppsCard />
      </ScrollContent>
    </Screen>
  );
}
