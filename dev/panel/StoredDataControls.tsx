import type {ReactElement} from 'react';
import {
  DEFAULT_SETTINGS,
  NARRATOR_RATES,
  settingsSchema,
  type Settings,
} from '../../src/domain/settings';
import {createContentRepository} from '../../src/services/contentRepository';
import {
  decodeValue,
  encodeValue,
  storageKeys,
} from '../../src/services/storage/storageFormat';
import {createBrowserServices} from '../browser/createBrowserServices';
import {
  readPreviewSettings,
  writePreviewSettings,
} from '../browser/previewSettings';
import {createStorageEntries} from '../fakes/createStorageEntries';
import {createSampleProfiles} from '../sampleProfiles';
import {Checkbox} from './Checkbox';

const SAMPLE_PROFILE_COUNTS = [1, 3, 8];

function readStoredSettings(): Settings {
  const decoded = decodeValue(
    localStorage.getItem(storageKeys.settings) ?? '',
    settingsSchema,
  );
  return 'data' in decoded ? decoded.data : DEFAULT_SETTINGS;
}

function replaceStoredData(entries: [string, string][]): void {
  const previewSettings = readPreviewSettings();
  localStorage.clear();
  writePreviewSettings(previewSettings);
  entries.forEach(([key, value]) => localStorage.setItem(key, value));
}

/** Edits what the app has stored. `onChanged` must restart the app, which reads it at launch. */
export function StoredDataControls({
  onChanged,
}: {
  onChanged: () => void;
}): ReactElement {
  const {narratorRate, sfxOn} = readStoredSettings();

  async function loadSampleProfiles(profileCount: number): Promise<void> {
    const {contentSource, clock} = createBrowserServices();
    const {catalog} = await createContentRepository(
      contentSource,
    ).sharedResource.load();
    replaceStoredData(
      createStorageEntries(
        createSampleProfiles(catalog, clock.getCurrentTime()).slice(
          0,
          profileCount,
        ),
      ),
    );
    onChanged();
  }

  function eraseStoredData(): void {
    replaceStoredData([]);
    onChanged();
  }

  function changeSettings(changes: Partial<Settings>): void {
    localStorage.setItem(
      storageKeys.settings,
      encodeValue({...readStoredSettings(), ...changes}),
    );
    onChanged();
  }

  return (
    <fieldset>
      <legend>Stored data</legend>
      <button onClick={eraseStoredData}>Erase: fresh install</button>
      {SAMPLE_PROFILE_COUNTS.map(count => (
        <button
          key={count}
          onClick={() =>
            loadSampleProfiles(count)
          }>{`Replace with sample profiles: ${count}`}</button>
      ))}
      <label>
        Narrator rate
        <select
          value={NARRATOR_RATES.indexOf(narratorRate)}
          onChange={event =>
            changeSettings({
              narratorRate: NARRATOR_RATES[Number(event.target.value)],
            })
          }>
          {NARRATOR_RATES.map((rate, index) => (
            <option key={rate} value={index}>{`${rate}×`}</option>
          ))}
        </select>
      </label>
      <Checkbox
        label="Sound effects"
        isChecked={sfxOn}
        onChange={isChecked => changeSettings({sfxOn: isChecked})}
      />
    </fieldset>
  );
}
