import type {ReactElement} from 'react';
import type {Grade} from '../../domain/grade';
import {useContent} from '../../services/ContentContext';
import type {GradeContent} from '../../services/contentRepository';
import {statusStrings} from '../../strings/children';
import {FailureScreen} from './FailureScreen';
import {LoadingScreen} from './LoadingScreen';
import {useResource} from './useResource';

interface GradeLoaderProps {
  grade: Grade;
  onBack: () => void;
  children: (content: GradeContent) => ReactElement;
}

export function GradeLoader({
  grade,
  onBack,
  children,
}: GradeLoaderProps): ReactElement {
  const state = useResource(useContent().repository.getGradeResource(grade));
  switch (state.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'ready':
      return children(state.value);
    case 'failed':
      return (
        <FailureScreen
          title={statusStrings.contentUnreadableTitle}
          message={statusStrings.contentUnreadableMessage}
          grade={grade}
          onRetry={state.retry}
          onBack={onBack}
        />
      );
  }
}
