import {useEffect, useState} from 'react';
import type {Resource} from '../../services/resource';

type ResourceState<Value> =
  | {status: 'loading'}
  | {status: 'ready'; value: Value}
  | {status: 'failed'; retry: () => void};

/** Loads `resource`. A value that is already loaded is ready in the first render. */
export function useResource<Value>(
  resource: Resource<Value>,
): ResourceState<Value> {
  const [settledResource, setSettledResource] =
    useState<Resource<Value> | null>(null);
  const value = resource.getLoadedValue();
  const isLoading = value === undefined && settledResource !== resource;

  useEffect(() => {
    if (isLoading) {
      const handleSettled = (): void => setSettledResource(resource);
      resource.load().then(handleSettled, handleSettled);
    }
  }, [isLoading, resource]);

  if (value !== undefined) {
    return {status: 'ready', value};
  }
  return isLoading
    ? {status: 'loading'}
    : {status: 'failed', retry: () => setSettledResource(null)};
}
