import {useState, type ReactElement} from 'react';
import {ConditionControls} from './ConditionControls';
import './panel.css';
import {StoredDataControls} from './StoredDataControls';

const FRAME_SIZES = [
  {width: 390, height: 844},
  {width: 360, height: 640},
  {width: 320, height: 568},
  {width: 1024, height: 768},
];

/** The app in a phone-sized frame, beside the controls of its stand-ins. */
export function PreviewShell(): ReactElement {
  const [sizeIndex, setSizeIndex] = useState(0);
  const [launchCount, setLaunchCount] = useState(0);
  const restartApp = (): void => setLaunchCount(count => count + 1);

  return (
    <main className="shell">
      <iframe
        key={launchCount}
        title="Cubulici"
        src="/?frameless"
        allow="autoplay"
        {...FRAME_SIZES[sizeIndex]}
      />
      <aside>
        <h1>Cubulici preview</h1>
        <label>
          Screen
          <select
            value={sizeIndex}
            onChange={event => setSizeIndex(Number(event.target.value))}>
            {FRAME_SIZES.map(({width, height}, index) => (
              <option
                key={index}
                value={index}>{`${width} × ${height}`}</option>
            ))}
          </select>
        </label>
        <button onClick={restartApp}>Restart the app</button>
        <StoredDataControls onChanged={restartApp} />
        <ConditionControls />
        <nav>
          <a href="/review/">Lessons</a>
          <a href="/figures/">Figures</a>
          <a href="/assistants/">Assistants</a>
        </nav>
      </aside>
    </main>
  );
}
