import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { useDispatchExternalAction } from '@/hooks/use-navigation';
import { isSessionActive } from '@/lib/nearby/session';

/** Shows a session that starts elsewhere, such as a retry from Transfers, because its code has to be seen. */
function useSessionNavigation(): void {
  const { nearbyShare } = useRuntime();
  const dispatchAction = useDispatchExternalAction();
  const container = use(NavigationContainerRefContext);
  useEffect(
    () =>
      nearbyShare.store.subscribe(({ session }, previousState) => {
        const isActive = isSessionActive(session);
        if (isActive === isSessionActive(previousState.session)) return;
        if (container?.getCurrentRoute()?.name === 'NearbyShare') return;
        if (isActive) dispatchAction(CommonActions.navigate('NearbyShare', undefined, { pop: true }));
        else nearbyShare.dismissSession();
      }),
    [container, dispatchAction, nearbyShare],
  );
}

function useSharedDocuments(): void {
  const { services, lifecycle } = useRuntime();
  const dispatchAction = useDispatchExternalAction();
  useEffect(() => {
    const showSharedDocuments = (): void =>
      lifecycle.runInBackground(async () => {
        const documents = await services.shareTarget.takeSharedDocuments();
        if (documents) dispatchAction(CommonActions.navigate('SharedFiles', { documents }));
      });
    showSharedDocuments();
    return services.shareTarget.subscribeToShares(showSharedDocuments);
  }, [dispatchAction, lifecycle, services]);
}

export function useNearbyEvents(): void {
  useSessionNavigation();
  useSharedDocuments();
}
