import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Picture} from '../../components/Picture';
import {getSubject} from '../../domain/content/pack';
import {findPracticeLessons} from '../../domain/course';
import type {Profile} from '../../domain/profile';
import type {LessonResults} from '../../domain/progress';
import {useContent} from '../../services/ContentContext';
import {parentAreaStrings} from '../../strings/adults';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/layout';
import {Section} from '../adults/Section';
import {useResource} from '../status/useResource';

interface PracticeLessonsProps {
  profile: Profile;
  results: LessonResults;
}

export function PracticeLessons({
  profile,
  results,
}: PracticeLessonsProps): ReactElement {
  const {catalog, repository} = useContent();
  const content = useResource(repository.getGradeResource(profile.grade));
  const lessons =
    content.status === 'ready'
      ? findPracticeLessons(content.value.units, results, profile)
      : [];
  return (
    <Section title={parentAreaStrings.practice}>
      {lessons.length === 0 && (
        <AppText variant="caption" color={colors.secondaryText}>
          {content.status === 'failed'
            ? parentAreaStrings.practiceUnreadable
            : parentAreaStrings.noPractice}
        </AppText>
      )}
      {lessons.map(({unit, lesson, lastScore}) => (
        <View key={lesson.id} accessible style={styles.row}>
          <Picture imageId={lesson.imageId} size={30} />
          <View style={styles.texts}>
            <AppText variant="captionStrong">{lesson.title}</AppText>
            <AppText variant="caption" color={colors.secondaryText}>
              {[
                getSubject(catalog, unit.subjectId).title,
                parentAreaStrings.formatScore(lastScore),
              ].join(' · ')}
            </AppText>
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
