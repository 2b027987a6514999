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
import {spacing} from '../theme/layout';
import {Footer} from './layout/Footer';
import type {ScreenProps} from './routes';

const PHONE_SPRITE_SIZE = 96;
const TABLET_SPRITE_SIZE = 160;

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const insets = useSafeAreaInsets();
  const {hasTwoPanes, hasLargeText} = useWindowLayout();
  const textAlign = hasTwoPanes ? 'center' : 'left';
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  // With large text a pinned button would hide the privacy notice.
  const footer = (
    <View style={sideInsets}>
      <Footer style={styles.footer}>
        <Button
          label={welcomeStrings.createFirstProfile}
          hue="pink"
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </Footer>
    </View>
  );
  return (
    <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <Banner />
        <View style={[styles.body, sideInsets]}>
          <View style={[styles.features, hasTwoPanes && styles.featureRow]}>
            {welcomeStrings.features.map(({imageId, title, detail}) => (
              <View
                key={title}
                style={[styles.feature, hasTwoPanes && styles.featureColumn]}>
                <Picture imageId={imageId} size={hasTwoPanes ? 80 : 48} />
                <View style={styles.featureTexts}>
                  <AppText variant="label" align={textAlign}>
                    {title}
                  </AppText>
                  <AppText
                    variant="caption"
                    color={colors.secondaryText}
                    align={textAlign}>
                    {detail}
                  </AppText>
                </View>
              </View>
            ))}
          </View>
        </View>
        {hasLargeText && footer}
      </ScrollView>
      {!hasLargeText && footer}
    </View>
  );
}

function Banner(): ReactElement {
  const {isShort, isTablet, hasTwoPanes} = useWindowLayout();

  const size = isTablet ? TABLET_SPRITE_SIZE : PHONE_SPRITE_SIZE;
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
          style={isTablet ? styles.largeAppName : styles.appName}>
          {welcomeStrings.appName}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={colors.textOnBase}
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.tagline}>
          {welcomeStrings.tagline}
        </AppText>
      </View>
      <View>
        <View style={styles.spriteRow}>
          <AssistantSprite grade={1} size={size} pose="greet" isAnimated />
          <AssistantSprite grade={2} size={size} pose="encourage" isAnimated />
        </View>
        <View style={[styles.spriteRow, {marginTop: -size * 0.1}]}>
          <AssistantSprite grade={3} size={size} isAnimated />
          <AssistantSprite grade={0} size={size} pose="greet" isAnimated />
          <AssistantSprite grade={4} size={size} isAnimated />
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
  largeAppName: {fontSize: 84, lineHeight: 108},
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
  featureColumn: {flex: 1, flexDirection: 'column'},
  featureTexts: {flexShrink: 1},
  footer: {paddingTop: spacing.sm},
});
