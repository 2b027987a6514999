import {useFocusEffect} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AssistantSprite} from '../assistant/AssistantSprite';
import {useAssistant} from '../assistant/useAssistant';
import {useScreenShown} from '../assistant/useScreenShown';
import {AppText} from '../components/AppText';
import {Avatar} from '../components/Avatar';
import {Header} from '../components/Header';
import {Icon} from '../components/Icon';
import {IconButton} from '../components/IconButton';
import {PressableCard} from '../components/PressableCard';
import {Screen} from '../components/Screen';
import {StatChip} from '../components/StatChip';
import {useWindowLayout} from '../components/useWindowLayout';
import {formatCalendarDate} from '../domain/calendarDate';
import {MAXIMUM_PROFILE_COUNT, type Profile} from '../domain/profile';
import {getVisibleStreak} from '../domain/streak';
import {useServices} from '../services/ServicesContext';
import {useAppStore} from '../store/AppStoreContext';
import {pickerStrings, shortGradeNames} from '../strings/adults';
import {commonStrings, gradeNames} from '../strings/common';
import {colors, hues, MUTED_SURFACE} from '../theme/colors';
import {radii, spacing} from '../theme/layout';
import {getColumnCount, Grid} from './layout/Grid';
import {usePaneLayout} from './layout/Panes';
import {ScrollContent} from './layout/ScrollContent';
import type {ScreenProps} from './routes';

const MINIMUM_CARD_WIDTH = 134;
const MAXIMUM_COLUMN_COUNT = 4;
const SPRITE_SIZE = 64;

export function ProfilePickerScreen({
  navigation,
}: ScreenProps<'ProfilePicker'>): ReactElement {
  const {contentWidth, fontScale} = useWindowLayout();
  const {isSideBySide: isWide} = usePaneLayout();
  const {reportEvent} = useAssistant(null);
  const profiles = useAppStore(state => state.profiles);
  const selectProfile = useAppStore(state => state.selectProfile);
  const closeGate = useAppStore(state => state.closeGate);
  const hasProfiles = profiles.length > 0;

  // Every way out of the adult screens leads here.
  useFocusEffect(closeGate);

  useScreenShown(() => {
    if (hasProfiles) {
      reportEvent({type: 'pickerShown'});
    }
  });

  function openHome(profileId: string): void {
    selectProfile(profileId);
    navigation.reset({routes: [{name: 'Home'}]});
  }

  const newProfileCard = (
    <NewProfileCard
      onPress={() =>
        navigation.navigate('ParentGate', {destination: 'ProfileEditor'})
      }
    />
  );

  return (
    <Screen
      header={
        <Header
          title={pickerStrings.title}
          hue="pink"
          accessory={
            <IconButton
              icon="lock"
              label={pickerStrings.parentArea}
              isThrottled
              onPress={() =>
                navigation.navigate('ParentGate', {destination: 'ParentArea'})
              }
            />
          }
        />
      }>
      {hasProfiles ? (
        <ScrollContent contentContainerStyle={isWide && styles.centered}>
          <Grid
            columnCount={Math.min(
              MAXIMUM_COLUMN_COUNT,
              getColumnCount(contentWidth, MINIMUM_CARD_WIDTH * fontScale),
            )}>
            {profiles.map(profile => (
              <ProfileCard
                key={profile.id}
                profile={profile}
                avatarSize={isWide ? 116 : 88}
                onPress={() => openHome(profile.id)}
              />
            ))}
            {profiles.length < MAXIMUM_PROFILE_COUNT && newProfileCard}
          </Grid>
        </ScrollContent>
      ) : (
        <ScrollContent contentContainerStyle={styles.empty}>
          <View style={styles.emptyCard}>{newProfileCard}</View>
          <AppText color={colors.secondaryText} align="center">
            {pickerStrings.emptyHint}
          </AppText>
        </ScrollContent>
      )}
    </Screen>
  );
}

interface ProfileCardProps {
  profile: Profile;
  avatarSize: number;
  onPress: () => void;
}

function ProfileCard({
  profile,
  avatarSize,
  onPress,
}: ProfileCardProps): ReactElement {
  const {clock} = useServices();
  const stats = useAppStore(
    state => state.dataByProfileId[profile.id].progress.stats,
  );
  const streakCount = getVisibleStreak(
    stats,
    formatCalendarDate(clock.getCurrentTime()),
  );
  return (
    <PressableCard
      aria-label={[
        profile.name,
        gradeNames[profile.grade],
        commonStrings.formatStreak(streakCount),
      ].join(', ')}
      isThrottled
      onPress={onPress}
      style={styles.card}
      contentStyle={styles.cardContent}>
      <View style={styles.portrait}>
        <Avatar
          name={profile.name}
          hue={profile.avatarColor}
          size={avatarSize}
        />
        <View style={styles.sprite}>
          <AssistantSprite grade={profile.grade} size={SPRITE_SIZE} />
        </View>
      </View>
      <View style={styles.names}>
        <AppText variant="label" align="center" style={styles.name}>
          {profile.name}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText} align="center">
          {shortGradeNames[profile.grade]}
        </AppText>
      </View>
      <StatChip
        kind="streak"
        value={streakCount}
        backgroundColor={
          streakCount > 0 ? hues.orange.tint : colors.mutedSurface
        }
      />
    </PressableCard>
  );
}

function NewProfileCard({onPress}: {onPress: () => void}): ReactElement {
  return (
    <PressableCard
      aria-label={pickerStrings.newProfile}
      isThrottled
      onPress={onPress}
      surface={MUTED_SURFACE}
      style={styles.card}
      contentStyle={[styles.cardContent, styles.newProfile]}>
      <View style={styles.plus}>
        <Icon name="plus" size={36} color={hues.pink.dark} />
      </View>
      <AppText variant="label" color={colors.secondaryText} align="center">
        {pickerStrings.newProfile}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  cardContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  portrait: {paddingRight: SPRITE_SIZE / 2, paddingBottom: spacing.sm},
  sprite: {position: 'absolute', right: -6, bottom: 0},
  names: {flexGrow: 1, alignSelf: 'stretch'},
  name: {fontSize: 19, lineHeight: 24},
  newProfile: {
    justifyContent: 'center',
    minHeight: 200,
    borderStyle: 'dashed',
    borderColor: colors.mutedIcon,
  },
  plus: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  centered: {justifyContent: 'center'},
  empty: {alignItems: 'center', justifyContent: 'center'},
  emptyCard: {width: 220},
});
