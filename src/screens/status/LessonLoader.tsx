import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useAssistant} from '../../assistant/useAssistant';
import {useScreenShown} from '../../assistant/useScreenShown';
import type {Grade} from '../../domain/grade';
import {useContent} from '../../services/ContentContext';
import type {
  LessonContent,
  LessonLocation,
} from '../../services/contentRepository';
import {statusStrings} from '../../strings/children';
import {FailureScreen} from './FailureScreen';
import {ResourceLoader} from './ResourceLoader';

interface LessonLoaderProps {
  location: LessonLocation;
  children: (content: LessonContent) => ReactElement;
}

function UnreadableLesson({grade}: {grade: Grade}): ReactElement {
  const navigation = useNavigation();
  const {reportEvent} = useAssistant(null);
  useScreenShown(() => reportEvent({type: 'lessonUnreadable'}));
  return (
    <FailureScreen
      title={statusStrings.lessonUnreadableTitle}
      message={statusStrings.lessonUnreadableMessage}
      grade={grade}
      onBack={navigation.goBack}
    />
  );
}

export function LessonLoader({
  location: {grade, lessonId},
  children,
}: LessonLoaderProps): ReactElement {
  const {repository} = useContent();
  const resource = useMemo(
    () => repository.getLessonResource({grade, lessonId}),
    [grade, lessonId, repository],
  );
  return (
    <ResourceLoader
      resource={resource}
      renderValue={children}
      renderFailure={() => <UnreadableLesson grade={grade} />}
    />
  );
}
