import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import { useDispatchExternalAction } from '@/hooks/use-navigation';

/** Opens Ask, listening, when the wake phrase has been heard. */
export function useWakePhraseEvents(): void {
  const { store } = useRuntime().speech.wakePhrase;
  const dispatchAction = useDispatchExternalAction();
  const isTriggered = useStore(store, (state) => state.isTriggered);
  useEffect(() => {
    if (!isTriggered) return;
    store.setState({ isTriggered: false });
    dispatchAction(StackActions.popTo('Tabs', { screen: 'Ask', params: { listen: true } }));
  }, [isTriggered, dispatchAction, store]);
}
