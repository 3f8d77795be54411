import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { layout } from '../../constants/theme';

function subscribe(onChange) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const useIsWide = () => useSyncExternalStore(subscribe, () => Dimensions.get('window').width >= layout.wideFrom);
