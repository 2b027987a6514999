import {useState, type ReactElement} from 'react';
import type {Profile} from '../../domain/profile';
import {useAppStore} from '../../store/AppStoreContext';
import {parentAreaStrings} from '../../strings/adults';
import {hues} from '../../theme/colors';
import {ConfirmationDialog} from '../adults/ConfirmationDialog';
import {Section} from '../adults/Section';
import {SwitchRow} from '../adults/SwitchRow';
import {TextButton} from '../adults/TextButton';

const OPTION_NAMES = ['allGrades', 'allLessonsOpen', 'religionHidden'] as const;

export function ChildOptions({profile}: {profile: Profile}): ReactElement {
  const updateProfile = useAppStore(state => state.updateProfile);
  const resetProgress = useAppStore(state => state.resetProgress);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function confirmReset(): void {
    resetProgress(profile.id);
    setIsConfirmingReset(false);
  }

  return (
    <Section title={parentAreaStrings.optionsTitle}>
      {OPTION_NAMES.map(optionName => (
        <SwitchRow
          key={optionName}
          {...parentAreaStrings.options[optionName]}
          isOn={profile[optionName]}
          onChange={isOn => updateProfile(profile.id, {[optionName]: isOn})}
        />
      ))}
      <TextButton
        label={parentAreaStrings.reset}
        icon="restore"
        color={hues.red.dark}
        onPress={() => setIsConfirmingReset(true)}
      />
      {isConfirmingReset && (
        <ConfirmationDialog
          imageId="counterclockwise_arrows_button"
          title={parentAreaStrings.resetTitle}
          warning={parentAreaStrings.formatResetWarning(profile.name)}
          confirmLabel={parentAreaStrings.confirmReset}
          cancelLabel={parentAreaStrings.cancelReset}
          onConfirm={confirmReset}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </Section>
  );
}
