export const MAXIMUM_NAME_LENGTH = 20;

export type ProfileNameError = 'empty' | 'tooLong' | 'duplicate';

/** Returns `name` as it is stored: NFC, trimmed, with single inner spaces. */
export function normalizeProfileName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Counts the code points of the normalized `name`. */
export function getProfileNameLength(name: string): number {
  return Array.from(normalizeProfileName(name)).length;
}

/** `existingNames` must not include the name of the profile being edited. */
export function validateProfileName(
  name: string,
  existingNames: readonly string[],
): ProfileNameError | null {
  if (!/[\p{L}\p{N}]/u.test(name)) {
    return 'empty';
  }
  if (getProfileNameLength(name) > MAXIMUM_NAME_LENGTH) {
    return 'tooLong';
  }
  const isDuplicate = existingNames
    .map(getComparisonKey)
    .includes(getComparisonKey(name));
  return isDuplicate ? 'duplicate' : null;
}

/** Folds letter case, and maps s and t with cedilla to their comma-below forms. */
function getComparisonKey(name: string): string {
  return normalizeProfileName(name)
    .toLowerCase()
    .replace(/\u015f/g, 'ș')
    .replace(/\u0163/g, 'ț');
}
