import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {shallow} from 'zustand/shallow';
import {createProfileDraft} from '../../domain/profile';
import {useAppStore, useAppStoreApi} from '../../store/AppStoreContext';
import {editorStrings} from '../../strings/adults';
import {ConfirmationDialog} from '../adults/ConfirmationDialog';
import {AdultsOnly} from '../adults/ParentGate';
import type {ScreenProps} from '../routes';
import {ProfileForm} from './ProfileForm';

/** Holds the draft above the gate, so that it outlasts backgrounding. */
export function ProfileEditorScreen({
  navigation,
  route,
}: ScreenProps<'ProfileEditor'>): ReactElement {
  const store = useAppStoreApi();
  const profiles = useAppStore(state => state.profiles);
  const isFirstLaunch = useAppStore(state => state.isFirstLaunch);
  const profile = profiles.find(({id}) => id === route.params?.profileId);
  const [initialDraft] = useState(() => createProfileDraft(profiles, profile));
  const [draft, setDraft] = useState(initialDraft);
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);
  const isFinished = useRef(false);

  usePreventRemove(!shallow(draft, initialDraft), ({data}) => {
    if (isFinished.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedExit(data.action);
    }
  });

  function closeEditor(): void {
    isFinished.current = true;
    navigation.goBack();
  }

  function saveProfile(): void {
    const {createProfile, updateProfile, selectProfile} = store.getState();
    if (profile !== undefined) {
      updateProfile(profile.id, draft);
      closeEditor();
      return;
    }
    const profileId = createProfile(draft);
    if (isFirstLaunch && profileId !== null) {
      isFinished.current = true;
      selectProfile(profileId);
      navigation.reset({routes: [{name: 'Home'}]});
    } else {
      closeEditor();
    }
  }

  function deleteProfile(profileId: string): void {
    store.getState().deleteProfile(profileId);
    closeEditor();
  }

  const form = (
    <ProfileForm
      profile={profile}
      draft={draft}
      onChange={changes => setDraft(previous => ({...previous, ...changes}))}
      onSave={saveProfile}
      onDelete={deleteProfile}
      onBack={navigation.goBack}
    />
  );

  return (
    <>
      {isFirstLaunch ? form : <AdultsOnly>{form}</AdultsOnly>}
      {blockedExit !== null && (
        <ConfirmationDialog
          title={editorStrings.discardTitle}
          warning={editorStrings.discardWarning}
          confirmLabel={editorStrings.confirmDiscard}
          cancelLabel={editorStrings.cancelDiscard}
          onConfirm={() => navigation.dispatch(blockedExit)}
          onCancel={() => setBlockedExit(null)}
        />
      )}
    </>
  );
}
