import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {MAXIMUM_PROFILE_COUNT} from '../../domain/profile';
import {useAppStore} from '../../store/AppStoreContext';
import {getActiveProfile} from '../../store/selectors';
import {parentAreaStrings} from '../../strings/adults';
import {colors} from '../../theme/colors';
import {AdultsOnly} from '../adults/ParentGate';
import {Section} from '../adults/Section';
import {Panes} from '../layout/Panes';
import {ScrollContent} from '../layout/ScrollContent';
import type {ScreenProps} from '../routes';
import {ChildCard} from './ChildCard';
import {SoundSettings} from './SoundSettings';
import {StorageNotices} from './StorageNotices';

export function ParentAreaScreen({
  navigation,
}: ScreenProps<'ParentArea'>): ReactElement {
  const profiles = useAppStore(state => state.profiles);
  const activeProfile = useAppStore(getActiveProfile);

  const childCards = profiles.map(profile => (
    <ChildCard
      key={profile.id}
      profile={profile}
      isInitiallyExpanded={profile === activeProfile}
      onEdit={() =>
        navigation.navigate('ProfileEditor', {profileId: profile.id})
      }
    />
  ));
  const firstPaneCardCount = Math.ceil(profiles.length / 2);

  const addProfileControl =
    profiles.length < MAXIMUM_PROFILE_COUNT ? (
      <Button
        label={parentAreaStrings.addProfile}
        icon="plus"
        onPress={() => navigation.navigate('ProfileEditor')}
      />
    ) : (
      <AppText variant="caption" color={colors.secondaryText} align="center">
        {parentAreaStrings.profileLimit}
      </AppText>
    );

  return (
    <AdultsOnly>
      <Screen
        header={
          <Header
            title={parentAreaStrings.title}
            hue="teal"
            onBack={navigation.goBack}
          />
        }>
        <ScrollContent>
          <StorageNotices />
          <Section title={parentAreaStrings.children} variant="heading">
            <Panes
              first={
                profiles.length === 0 ? (
                  <AppText color={colors.secondaryText}>
                    {parentAreaStrings.noProfiles}
                  </AppText>
                ) : (
                  childCards.slice(0, firstPaneCardCount)
                )
              }
              second={
                <>
                  {childCards.slice(firstPaneCardCount)}
                  {addProfileControl}
                  <SoundSettings />
                  <Button
                    label={parentAreaStrings.about}
                    icon="shield-check-outline"
                    onPress={() => navigation.navigate('About')}
                  />
                </>
              }
            />
          </Section>
        </ScrollContent>
      </Screen>
    </AdultsOnly>
  );
}
