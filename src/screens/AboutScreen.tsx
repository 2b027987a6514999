import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import packageJson from '../../package.json';
import {AssistantSprite} from '../assistant/AssistantSprite';
import {AppText} from '../components/AppText';
import {Card} from '../components/Card';
import {Header} from '../components/Header';
import {Screen} from '../components/Screen';
import {useWindowLayout} from '../components/useWindowLayout';
import {GRADES} from '../domain/grade';
import {aboutStrings, welcomeStrings} from '../strings/adults';
import {colors} from '../theme/colors';
import {spacing} from '../theme/layout';
import {AdultsOnly} from './adults/ParentGate';
import {Section} from './adults/Section';
import {Panes} from './layout/Panes';
import {ScrollContent} from './layout/ScrollContent';
import type {ScreenProps} from './routes';

const SPRITE_SIZE = 64;

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const {contentWidth} = useWindowLayout();
  return (
    <AdultsOnly>
      <Screen
        header={
          <Header
            title={aboutStrings.title}
            hue="teal"
            onBack={navigation.goBack}
          />
        }>
        <ScrollContent>
          <View style={styles.identity}>
            <View style={styles.sprites}>
              {GRADES.map(grade => (
                <AssistantSprite
                  key={grade}
                  grade={grade}
                  size={Math.min(SPRITE_SIZE, contentWidth / GRADES.length)}
                />
              ))}
            </View>
            <AppText variant="display">{welcomeStrings.appName}</AppText>
            <AppText variant="caption" color={colors.secondaryText}>
              {aboutStrings.formatVersion(packageJson.version)}
            </AppText>
          </View>
          <Panes
            first={
              <>
                <TextSection
                  title={aboutStrings.privacyTitle}
                  paragraphs={aboutStrings.privacy}
                />
                <TextSection
                  title={aboutStrings.lessonsTitle}
                  paragraphs={aboutStrings.lessons}
                />
              </>
            }
            second={
              <TextSection
                title={aboutStrings.creditsTitle}
                paragraphs={aboutStrings.credits}
              />
            }
          />
        </ScrollContent>
      </Screen>
    </AdultsOnly>
  );
}

interface TextSectionProps {
  title: string;
  paragraphs: {title: string; text: string}[];
}

function TextSection({title, paragraphs}: TextSectionProps): ReactElement {
  return (
    <Section title={title} variant="heading">
      <Card style={styles.card}>
        {paragraphs.map(paragraph => (
          <View key={paragraph.title}>
            <AppText variant="label">{paragraph.title}</AppText>
            <AppText color={colors.secondaryText}>{paragraph.text}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center'},
  sprites: {flexDirection: 'row', marginBottom: spacing.sm},
  card: {gap: spacing.lg, padding: spacing.lg},
});
