import {useState, type ReactElement} from 'react';
import {
  readPreviewSettings,
  writePreviewSettings,
  type PreviewSettings,
} from '../browser/previewSettings';
import {Checkbox} from './Checkbox';

const SWITCHES = [
  ['isMuted', 'Media volume at 0'],
  ['isScreenReaderEnabled', 'Screen reader on'],
  ['failsClips', 'Clips fail'],
  ['failsEngine', 'Speech engine fails'],
  ['failsReads', 'Storage reads fail'],
  ['failsWrites', 'Storage writes fail'],
] as const;

export function ConditionControls(): ReactElement {
  const [settings, setSettings] = useState(readPreviewSettings);

  function changeSettings(changes: Partial<PreviewSettings>): void {
    writePreviewSettings({...settings, ...changes});
    setSettings(readPreviewSettings());
  }

  return (
    <fieldset>
      <legend>Device</legend>
      <label>
        Date
        <input
          type="datetime-local"
          value={settings.currentTime}
          onChange={event => changeSettings({currentTime: event.target.value})}
        />
      </label>
      {SWITCHES.map(([name, label]) => (
        <Checkbox
          key={name}
          label={label}
          isChecked={settings[name]}
          onChange={isChecked => changeSettings({[name]: isChecked})}
        />
      ))}
    </fieldset>
  );
}
