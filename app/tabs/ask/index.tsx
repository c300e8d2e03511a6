import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Composer } from '@/components/ask/composer';
import { useComposer } from '@/components/ask/use-composer';
import { TabBar } from '@/components/tab-bar';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { usePullToRescan } from '@/hooks/use-file-index';
import type { TabRoutes } from '@/hooks/use-navigation';
import { useHasAllFilesAccess } from '@/hooks/use-storage';

import { ExampleList, SuggestionChips } from './examples';
import { HistoryList } from './history-list';
import { IndexStatus } from './index-status';
import { LimitedMode } from './limited-mode';
import { NewToday } from './new-today';

export function AskScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Ask'>): ReactElement {
  const { t } = useTranslation('ask');
  const hasAllFilesAccess = useHasAllFilesAccess();
  const refreshProps = usePullToRescan();
  const { composerProps, editRequest, submitRequest, startListening } = useComposer();

  const applyRouteParams = useEffectEvent(({ text, listen }: NonNullable<TabRoutes['Ask']>) => {
    if (text) editRequest(text);
    else if (listen) startListening();
    else return;
    navigation.setParams({ text: undefined, listen: undefined });
  });
  useEffect(() => {
    if (route.params) applyRouteParams(route.params);
  }, [route.params]);

  return (
    <Screen header={<TabBar />} footer={<Composer {...composerProps} placeholder={t('placeholder')} />}>
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <Text role="heading" variant="headline">
          {t('heading')}
        </Text>
        {hasAllFilesAccess ? (
          <>
            <SuggestionChips onSubmit={(text) => submitRequest({ text })} />
            <IndexStatus />
            <NewToday />
          </>
        ) : (
          <LimitedMode />
        )}
        <HistoryList onRerun={submitRequest} empty={<ExampleList onChoose={editRequest} />} />
      </ScrollContent>
    </Screen>
  );
}
