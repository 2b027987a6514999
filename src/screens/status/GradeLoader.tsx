import type {ReactElement} from 'react';
import type {Grade} from '../../domain/grade';
import {useContent} from '../../services/ContentContext';
import type {GradeContent} from '../../services/contentRepository';
import {statusStrings} from '../../strings/children';
import {FailureScreen} from './FailureScreen';
import {ResourceLoader} from './ResourceLoader';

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
  const {repository} = useContent();
  return (
    <ResourceLoader
      resource={repository.getGradeResource(grade)}
      renderValue={children}
      renderFailure={retry => (
        <FailureScreen
          title={statusStrings.contentUnreadableTitle}
          message={statusStrings.contentUnreadableMessage}
          grade={grade}
          onRetry={retry}
          onBack={onBack}
        />
      )}
    />
  );
}
