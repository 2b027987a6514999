import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Picture} from '../../components/Picture';
import {ProgressBar} from '../../components/ProgressBar';
import {getSubjectCompletion, getVisibleSubjects} from '../../domain/course';
import type {Profile} from '../../domain/profile';
import type {LessonResults} from '../../domain/progress';
import {useContent} from '../../services/ContentContext';
import {parentAreaStrings} from '../../strings/adults';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/layout';
import {Section} from '../adults/Section';

interface SubjectCompletionProps {
  profile: Profile;
  results: LessonResults;
}

export function SubjectCompletion({
  profile,
  results,
}: SubjectCompletionProps): ReactElement {
  const {catalog} = useContent();
  return (
    <Section title={parentAreaStrings.completion}>
      {getVisibleSubjects(catalog, profile.grade, profile).map(subject => {
        const {percentage, completedCount, lessonCount} = getSubjectCompletion(
          catalog,
          profile.grade,
          subject.id,
          results,
        );
        return (
          <View
            key={subject.id}
            accessible
            role="progressbar"
            aria-label={subject.title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.row}>
            <Picture imageId={subject.icon} size={30} />
            <View style={styles.body}>
              <View style={styles.texts}>
                <AppText variant="captionStrong" style={styles.title}>
                  {subject.title}
                </AppText>
                <AppText variant="caption" color={colors.secondaryText}>
                  {parentAreaStrings.formatCompletedCount(
                    completedCount,
                    lessonCount,
                  )}
                </AppText>
                <AppText
                  variant="captionStrong"
                  align="right"
                  style={styles.percentage}>
                  {`${percentage}%`}
                </AppText>
              </View>
              <ProgressBar
                fraction={percentage / 100}
                hue={subject.hue}
                height={8}
              />
            </View>
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  body: {flex: 1, gap: spacing.xs},
  texts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  // With flexShrink too, Yoga would give the title a basis of 0 and never wrap the row.
  title: {flexGrow: 1},
  percentage: {minWidth: 36},
});
