import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AssistantSprite} from '../assistant/AssistantSprite';
import {useAssistant} from '../assistant/useAssistant';
import {useScreenShown} from '../assistant/useScreenShown';
import {AppText} from '../components/AppText';
import {Header} from '../components/Header';
import {Icon} from '../components/Icon';
import {PressableCard} from '../components/PressableCard';
import {Screen} from '../components/Screen';
import {useWindowLayout} from '../components/useWindowLayout';
import {GRADES, type Grade} from '../domain/grade';
import {useContent} from '../services/ContentContext';
import {useActiveProfile} from '../store/AppStoreContext';
import {gradeBrowserStrings} from '../strings/adults';
import {gradeNames} from '../strings/common';
import {colors, getTintSurface, hues} from '../theme/colors';
import {gradeHues} from '../theme/gradeHues';
import {radii, spacing} from '../theme/layout';
import {getColumnCount, Grid} from './layout/Grid';
import {ScrollContent} from './layout/ScrollContent';
import type {ScreenProps} from './routes';
import {useResource} from './status/useResource';

const MINIMUM_CARD_WIDTH = 330;

export function GradeBrowserScreen({
  navigation,
}: ScreenProps<'GradeBrowser'>): ReactElement {
  const {contentWidth, fontScale, isShort} = useWindowLayout();
  const columnCount = getColumnCount(
    contentWidth,
    MINIMUM_CARD_WIDTH * fontScale,
  );
  const phoneSpriteSize = isShort ? 64 : 96;
  const {reportEvent} = useAssistant(null);
  const profile = useActiveProfile();

  useScreenShown(() => reportEvent({type: 'gradeBrowserShown'}));

  function openGrade(grade: Grade): void {
    if (grade === profile.grade) {
      navigation.goBack();
    } else {
      navigation.push('Home', {grade});
    }
  }

  return (
    <Screen
      header={
        <Header
          title={gradeBrowserStrings.title}
          hue="violet"
          onBack={navigation.goBack}
        />
      }>
      <ScrollContent contentContainerStyle={columnCount > 1 && styles.centered}>
        <Grid columnCount={columnCount}>
          {GRADES.map(grade => (
            <GradeCard
              key={grade}
              grade={grade}
              spriteSize={columnCount > 1 ? 128 : phoneSpriteSize}
              isOwnGrade={grade === profile.grade}
              onPress={() => openGrade(grade)}
            />
          ))}
        </Grid>
      </ScrollContent>
    </Screen>
  );
}

interface GradeCardProps {
  grade: Grade;
  spriteSize: number;
  isOwnGrade: boolean;
  onPress: () => void;
}

function GradeCard({
  grade,
  spriteSize,
  isOwnGrade,
  onPress,
}: GradeCardProps): ReactElement {
  const {repository} = useContent();
  const {hasLargeText} = useWindowLayout();
  const content = useResource(repository.getGradeResource(grade));
  const hue = gradeHues[grade];
  return (
    <PressableCard
      aria-label={
        isOwnGrade
          ? `${gradeNames[grade]}, ${gradeBrowserStrings.ownGrade}`
          : gradeNames[grade]
      }
      isThrottled
      onPress={onPress}
      surface={getTintSurface(hue)}
      style={styles.card}
      contentStyle={[styles.content, !hasLargeText && styles.row]}>
      <AssistantSprite
        grade={grade}
        size={spriteSize}
        pose={isOwnGrade ? 'greet' : 'idle'}
      />
      <View style={[styles.texts, !hasLargeText && styles.fill]}>
        <AppText variant="heading">{gradeNames[grade]}</AppText>
        {content.status === 'ready' && (
          <AppText variant="caption" color={hues[hue].darkest}>
            {gradeBrowserStrings.formatAssistant(content.value.assistant)}
          </AppText>
        )}
        {isOwnGrade && (
          <View style={styles.badge}>
            <AppText variant="captionStrong">
              {gradeBrowserStrings.ownGrade}
            </AppText>
          </View>
        )}
      </View>
      {!hasLargeText && <Icon name="chevron-right" size={28} />}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  centered: {justifyContent: 'center'},
  card: {flexGrow: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  texts: {alignItems: 'flex-start'},
  fill: {flex: 1},
  badge: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
