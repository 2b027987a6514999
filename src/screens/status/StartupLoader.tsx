import {useEffect, useMemo, type ReactElement, type ReactNode} from 'react';
import {ContentContext} from '../../services/ContentContext';
import type {ContentRepository} from '../../services/contentRepository';
import {useAppStore} from '../../store/AppStoreContext';
import {statusStrings} from '../../strings/children';
import {FailureScreen} from './FailureScreen';
import {LoadingScreen} from './LoadingScreen';
import {useResource} from './useResource';

interface StartupLoaderProps {
  repository: ContentRepository;
  children: ReactNode;
}

/** Shows its children once the stored data and the catalog are loaded. */
export function StartupLoader({
  repository,
  children,
}: StartupLoaderProps): ReactElement {
  const loadStatus = useAppStore(state => state.loadStatus);
  const loadStoredData = useAppStore(state => state.loadStoredData);
  const sharedState = useResource(repository.sharedResource);
  const sharedContent =
    sharedState.status === 'ready' ? sharedState.value : null;
  const content = useMemo(
    () => sharedContent && {...sharedContent, repository},
    [repository, sharedContent],
  );

  useEffect(() => {
    loadStoredData();
  }, [loadStoredData]);

  if (loadStatus === 'failed') {
    return (
      <FailureScreen
        title={statusStrings.storageUnreadableTitle}
        message={statusStrings.storageUnreadableMessage}
        onRetry={loadStoredData}
      />
    );
  }
  if (loadStatus === 'newerVersion') {
    return (
      <FailureScreen
        title={statusStrings.newerVersionTitle}
        message={statusStrings.newerVersionMessage}
      />
    );
  }
  if (sharedState.status === 'failed') {
    return (
      <FailureScreen
        title={statusStrings.contentUnreadableTitle}
        message={statusStrings.contentUnreadableMessage}
        onRetry={sharedState.retry}
      />
    );
  }
  if (loadStatus === 'loading' || content === null) {
    return <LoadingScreen />;
  }
  return <ContentContext value={content}>{children}</ContentContext>;
}
