import type {Profile} from '../domain/profile';
import type {AppState} from './appState';

/** Returns the profile selected last, or else the only profile. */
export function getActiveProfile({
  profiles,
  settings,
}: AppState): Profile | undefined {
  return profiles.length === 1
    ? profiles[0]
    : profiles.find(profile => profile.id === settings.lastProfileId);
}

export function getInitialRouteName({
  isFirstLaunch,
  profiles,
}: AppState): 'Welcome' | 'ProfilePicker' | 'Home' {
  if (isFirstLaunch) {
    return 'Welcome';
  }
  return profiles.length === 1 ? 'Home' : 'ProfilePicker';
}

export function getOtherProfileNames(
  profiles: Profile[],
  profileId?: string,
): string[] {
  return profiles
    .filter(profile => profile.id !== profileId)
    .map(profile => profile.name);
}
