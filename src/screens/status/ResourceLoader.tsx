import type {ReactElement} from 'react';
import type {Resource} from '../../services/resource';
import {LoadingScreen} from './LoadingScreen';
import {useResource} from './useResource';

interface ResourceLoaderProps<Value> {
  resource: Resource<Value>;
  renderValue: (value: Value) => ReactElement;
  renderFailure: (retry: () => void) => ReactElement;
}

export function ResourceLoader<Value>({
  resource,
  renderValue,
  renderFailure,
}: ResourceLoaderProps<Value>): ReactElement {
  const state = useResource(resource);
  switch (state.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'ready':
      return renderValue(state.value);
    case 'failed':
      return renderFailure(state.retry);
  }
}
