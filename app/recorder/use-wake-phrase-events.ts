import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';

/** Opens Ask, listening, when the wake phrase has been heard. */
export function useWakePhraseEvents(): void {
  const { store } = useRuntime().speech.wakePhrase;
  const navigation = useNavigation();
  const isTriggered = useStore(store, (state) => state.isTriggered);
  useEffect(() => {
    if (!isTriggered) return;
    store.setState({ isTriggered: false });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Ask', params: { listen: true } }));
  }, [isTriggered, navigation, store]);
}
