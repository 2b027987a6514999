import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AssistantSprite} from '../assistant/AssistantSprite';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {HeaderPanel} from '../components/HeaderPanel';
import {Picture} from '../components/Picture';
import {useWindowLayout} from '../components/useWindowLayout';
import {welcomeStrings} from '../strings/adults';
import {colors, hues} from '../theme/colors';
import {COLUMN_MAXIMUM_WIDTH, spacing} from '../theme/layout';
import type {ScreenProps} from './routes';

const SPRITE_HEIGHT_RATIO = 0.125;

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const insets = useSafeAreaInsets();
  const {hasTwoPanes} = useWindowLayout();
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  return (
    <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <Banner />
        <View style={[styles.body, sideInsets]}>
          <View style={[styles.features, hasTwoPanes && styles.featureRow]}>
            {welcomeStrings.features.map(({imageId, title, detail}) => (
              <View
                key={title}
                style={[styles.feature, hasTwoPanes && styles.fill]}>
                <Picture imageId={imageId} size={48} />
                <View style={styles.fill}>
                  <AppText variant="label">{title}</AppText>
                  <AppText variant="caption" color={colors.secondaryText}>
                    {detail}
                  </AppText>
                </View>
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
      <View style={sideInsets}>
        <View style={styles.footer}>
          <Button
            label={welcomeStrings.createFirstProfile}
            hue="pink"
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        </View>
      </View>
    </View>
  );
}

function Banner(): ReactElement {
  const {contentWidth, contentHeight, isShort, hasTwoPanes} = useWindowLayout();
  const size = Math.min(
    contentWidth / 3,
    contentHeight * SPRITE_HEIGHT_RATIO * (hasTwoPanes ? 1.5 : 1),
  );
  return (
    <HeaderPanel
      backgroundColor={hues.pink.base}
      contentStyle={[
        styles.banner,
        !isShort && styles.tallBanner,
        hasTwoPanes && styles.bannerRow,
      ]}>
      <View>
        <AppText
          role="heading"
          variant="display"
          color={colors.textOnBase}
          align="center"
          allowFontScaling={false}
          style={styles.appName}>
          {welcomeStrings.appName}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={colors.textOnBase}
          align="center"
          style={styles.tagline}>
          {welcomeStrings.tagline}
        </AppText>
      </View>
      <View>
        <View style={styles.spriteRow}>
          <AssistantSprite grade={1} size={size} pose="greet" isAnimated />
          <AssistantSprite grade={2} size={size} pose="celebrate" isAnimated />
        </View>
        <View style={[styles.spriteRow, {marginTop: -size * 0.14}]}>
          <AssistantSprite grade={3} size={size} isAnimated />
          <AssistantSprite grade={0} size={size} pose="greet" isAnimated />
          <AssistantSprite grade={4} size={size} pose="encourage" isAnimated />
        </View>
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  scrollContent: {flexGrow: 1},
  banner: {alignItems: 'center', gap: spacing.sm},
  tallBanner: {paddingTop: 48, paddingBottom: spacing.xl},
  bannerRow: {flexDirection: 'row', justifyContent: 'space-evenly'},
  appName: {fontSize: 56, lineHeight: 72},
  tagline: {fontSize: 19, lineHeight: 25},
  spriteRow: {flexDirection: 'row', justifyContent: 'center'},
  body: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  features: {
    width: '100%',
    maxWidth: 420,
    gap: spacing.lg,
    padding: spacing.screen,
  },
  featureRow: {flexDirection: 'row', maxWidth: '100%'},
  feature: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  footer: {
    width: '100%',
    maxWidth: COLUMN_MAXIMUM_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
