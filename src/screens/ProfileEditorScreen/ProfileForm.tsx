import {useRef, useState, type ReactElement} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useWindowLayout} from '../../components/useWindowLayout';
import type {Profile, ProfileDraft} from '../../domain/profile';
import {
  normalizeProfileName,
  validateProfileName,
} from '../../domain/profileName';
import {useAppStore} from '../../store/AppStoreContext';
import {getOtherProfileNames} from '../../store/selectors';
import {editorStrings} from '../../strings/adults';
import {hues} from '../../theme/colors';
import {spacing} from '../../theme/layout';
import {Footer} from '../layout/Footer';
import {ConfirmationDialog} from '../adults/ConfirmationDialog';
import {SwitchRow} from '../adults/SwitchRow';
import {TextButton} from '../adults/TextButton';
import {Panes, usePaneLayout} from '../layout/Panes';
import {ScrollContent} from '../layout/ScrollContent';
import {ColorField} from './ColorField';
import {GradeField} from './GradeField';
import {NameField} from './NameField';

/** Below this height a pinned button and the keyboard would cover the name field. */
const PINNED_BUTTON_MINIMUM_HEIGHT = 560;

interface ProfileFormProps {
  /** Undefined for a new profile. */
  profile: Profile | undefined;
  draft: ProfileDraft;
  onChange: (changes: Partial<ProfileDraft>) => void;
  /** Called only with a valid draft. */
  onSave: () => void;
  onDelete: (profileId: string) => void;
  onBack: () => void;
}

export function ProfileForm({
  profile,
  draft,
  onChange,
  onSave,
  onDelete,
  onBack,
}: ProfileFormProps): ReactElement {
  const {contentHeight, fontScale} = useWindowLayout();
  const profiles = useAppStore(state => state.profiles);
  const scrollView = useRef<ScrollView>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const {isSideBySide} = usePaneLayout();
  const isButtonPinned =
    !isSideBySide && contentHeight / fontScale >= PINNED_BUTTON_MINIMUM_HEIGHT;

  const nameError = validateProfileName(
    draft.name,
    getOtherProfileNames(profiles, profile?.id),
  );
  const errorMessage =
    nameError &&
    editorStrings.formatNameError(nameError, normalizeProfileName(draft.name));
  // An empty or duplicate name can be the start of a valid one.
  const isErrorShown = hasSubmitted || nameError === 'tooLong';

  function submitForm(): void {
    if (errorMessage === null) {
      Keyboard.dismiss();
      onSave();
      return;
    }
    setHasSubmitted(true);
    scrollView.current?.scrollTo({y: 0});
    AccessibilityInfo.announceForAccessibility(errorMessage);
  }

  const saveButton = (
    <Button label={editorStrings.save} hue="teal" onPress={submitForm} />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        header={
          <Header
            title={
              profile ? editorStrings.editTitle : editorStrings.createTitle
            }
            hue="teal"
            onBack={onBack}
          />
        }>
        <ScrollContent ref={scrollView} keyboardShouldPersistTaps="handled">
          <Panes
            first={
              <>
                <NameField
                  name={draft.name}
                  avatarColor={draft.avatarColor}
                  errorMessage={isErrorShown ? errorMessage : null}
                  onChange={name => onChange({name})}
                />
                <GradeField
                  selectedGrade={draft.grade}
                  onSelect={grade => onChange({grade})}
                />
              </>
            }
            second={
              <>
                <ColorField
                  selectedHue={draft.avatarColor}
                  onSelect={avatarColor => onChange({avatarColor})}
                />
                <Card style={styles.switchCard}>
                  <SwitchRow
                    label={editorStrings.narrator}
                    isOn={draft.narratorOn}
                    onChange={narratorOn => onChange({narratorOn})}
                  />
                </Card>
                {!isButtonPinned && saveButton}
                {profile && (
                  <DeleteButton
                    name={profile.name}
                    onConfirm={() => onDelete(profile.id)}
                  />
                )}
              </>
            }
          />
        </ScrollContent>
        {isButtonPinned && <Footer style={styles.footer}>{saveButton}</Footer>}
      </Screen>
    </KeyboardAvoidingView>
  );
}

interface DeleteButtonProps {
  name: string;
  onConfirm: () => void;
}

function DeleteButton({name, onConfirm}: DeleteButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function askForConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <View style={styles.deleteButton}>
      <TextButton
        label={editorStrings.deleteProfile}
        icon="trash-can-outline"
        color={hues.red.dark}
        onPress={askForConfirmation}
      />
      {isConfirming && (
        <ConfirmationDialog
          imageId="wastebasket"
          title={editorStrings.deleteTitle}
          warning={editorStrings.formatDeleteWarning(name)}
          confirmLabel={editorStrings.confirmDelete}
          cancelLabel={editorStrings.cancelDelete}
          onConfirm={onConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  switchCard: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  deleteButton: {alignItems: 'center'},
  footer: {paddingTop: spacing.sm},
});
