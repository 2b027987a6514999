import {useEffect, type ReactElement} from 'react';
import {useAppStore} from '../store/AppStoreContext';
import {ParentGate} from './adults/ParentGate';
import type {ScreenProps} from './routes';

export function ParentGateScreen({
  navigation,
  route,
}: ScreenProps<'ParentGate'>): ReactElement {
  const {destination} = route.params;
  const isGateOpen = useAppStore(state => state.isGateOpen);

  useEffect(() => {
    if (isGateOpen) {
      navigation.replace(destination);
    }
  }, [destination, isGateOpen, navigation]);

  return <ParentGate />;
}
