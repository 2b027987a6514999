import {screen} from '@testing-library/react-native';
import {
  getGateProduct,
  lockGate,
  openGateScreen,
  openParentArea,
  openProfileEditor,
  passGate,
  queryGateQuestion,
  submitGateAnswer,
  typeName,
} from '../support/adultActions';
import {
  advanceTime,
  pressButton,
  renderApp,
  setAppState,
} from '../support/renderApp';

const profiles = [{name: 'Ana'}, {name: 'Matei'}];
const queryLockTime = () => screen.queryByText(/^Mai așteptați/);

async function backgroundApp() {
  await setAppState('background');
  await setAppState('active');
}

describe('the question', () => {
  it('opens the Parent Area when answered correctly', async () => {
    await renderApp({profiles});
    await openParentArea();
    expect(
      screen.getByRole('heading', {name: 'Zona părinților'}),
    ).toBeVisible();
  });

  it('changes after a wrong answer', async () => {
    await renderApp({profiles});
    await openGateScreen();
    const firstProduct = getGateProduct();
    await submitGateAnswer(11);
    expect(getGateProduct()).not.toBe(firstProduct);
  });

  it('does not count an empty answer', async () => {
    await renderApp({profiles});
    await openGateScreen();
    await pressButton('Confirmă');
    expect(screen.getByLabelText('Mai aveți 3 încercări')).toBeVisible();
  });

  it('keeps two digits and erases the last one', async () => {
    await renderApp({profiles});
    await openGateScreen();
    for (const key of ['4', '2', '7', 'Șterge ultima cifră']) {
      await pressButton(key);
    }
    expect(screen.getByLabelText('Răspuns: 4')).toBeVisible();
  });

  it('is not read aloud', async () => {
    const {audio} = await renderApp({profiles});
    await openGateScreen();
    const playedClipCount = audio.playedClips.length;
    await submitGateAnswer(11);
    expect(audio.getActiveVoiceCount()).toBe(0);
    expect(audio.playedClips).toHaveLength(playedClipCount);
  });
});

describe('the lock', () => {
  it('survives leaving the screen', async () => {
    await renderApp({profiles});
    await lockGate();
    await pressButton('Înapoi');
    await advanceTime(10_000);
    await openGateScreen();
    expect(queryLockTime()).toHaveTextContent('Mai așteptați 20 s');
  });

  it('survives a restart', async () => {
    const {storage, unmount} = await renderApp({profiles});
    await lockGate();
    unmount();
    await renderApp({storage, currentTime: new Date(Date.now() + 5_000)});
    await openGateScreen();
    expect(queryLockTime()).toHaveTextContent('Mai așteptați 25 s');
  });

  it.each([15_000, 3_600_000])(
    'ends on time when the clock is set back by %i ms',
    async offsetMs => {
      await renderApp({profiles});
      await lockGate();
      await advanceTime(20_000);
      jest.setSystemTime(Date.now() - offsetMs);
      await advanceTime(10_000);
      expect(queryLockTime()).toBeNull();
    },
  );

  it('ends on time when the clock is set back on another screen', async () => {
    await renderApp({profiles});
    await lockGate();
    await pressButton('Înapoi');
    await advanceTime(20_000);
    jest.setSystemTime(Date.now() - 15_000);
    await advanceTime(10_000);
    await openGateScreen();
    expect(queryLockTime()).toBeNull();
  });

  it('accepts a correct answer after it ends', async () => {
    await renderApp({profiles});
    await lockGate();
    await advanceTime(30_000);
    await passGate();
    expect(
      screen.getByRole('heading', {name: 'Zona părinților'}),
    ).toBeVisible();
  });
});

describe('the gate', () => {
  it('guards a new profile when the list is empty', async () => {
    await renderApp({profiles: []});
    await pressButton('Profil nou');
    expect(queryGateQuestion()).toBeVisible();
  });

  it('closes on leaving the adult screens', async () => {
    await renderApp({profiles});
    await openParentArea();
    await pressButton('Înapoi');
    await pressButton('Profil nou');
    expect(queryGateQuestion()).toBeVisible();
  });

  it('stays open between adult screens', async () => {
    await renderApp({profiles});
    await openProfileEditor('Ana');
    await pressButton('Înapoi');
    expect(queryGateQuestion()).toBeNull();
  });

  it('replaces the Parent Area after backgrounding', async () => {
    await renderApp({profiles});
    await openParentArea();
    await backgroundApp();
    expect(queryGateQuestion()).toBeVisible();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('closes an open delete confirmation on backgrounding', async () => {
    await renderApp({profiles});
    await openProfileEditor('Ana');
    await pressButton('Șterge profilul');
    await backgroundApp();
    expect(screen.queryByText('Șterge')).toBeNull();
  });

  it('cannot be skipped by going back from a closed editor', async () => {
    await renderApp({profiles});
    await openProfileEditor('Ana');
    await backgroundApp();
    await pressButton('Înapoi');
    expect(queryGateQuestion()).toBeVisible();
  });

  it('keeps unsaved editor changes across backgrounding', async () => {
    await renderApp({profiles});
    await openProfileEditor('Ana');
    typeName('Anca');
    await backgroundApp();
    await passGate();
    expect(screen.getByDisplayValue('Anca')).toBeVisible();
  });
});
