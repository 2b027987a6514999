/** The conditions that the panel simulates. The stand-ins read them at every call. */
export interface PreviewSettings {
  /** A `datetime-local` value, or an empty string for the real time. */
  currentTime: string;
  isMuted: boolean;
  isScreenReaderEnabled: boolean;
  failsClips: boolean;
  failsEngine: boolean;
  failsReads: boolean;
  failsWrites: boolean;
}

const STORAGE_KEY = 'preview-settings';

const DEFAULT_PREVIEW_SETTINGS: PreviewSettings = {
  currentTime: '',
  isMuted: false,
  isScreenReaderEnabled: false,
  failsClips: false,
  failsEngine: false,
  failsReads: false,
  failsWrites: false,
};

export function readPreviewSettings(): PreviewSettings {
  return {
    ...DEFAULT_PREVIEW_SETTINGS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

export function writePreviewSettings(settings: PreviewSettings): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

export function throwIfFailing(settingName: keyof PreviewSettings): void {
  if (readPreviewSettings()[settingName]) {
    throw new Error(`The preview setting ${settingName} is on.`);
  }
}
