import {screen} from '@testing-library/react-native';
import {PRESS_THROTTLE_MS} from '../../src/components/pressThrottle';
import {
  lockGate,
  openProfileEditor,
  pressControl,
  querySubjectTile,
  returnToHome,
  selectProfile,
  typeName,
} from '../support/adultActions';
import {answerExercise} from '../support/answerExercise';
import {
  advanceTime,
  pressButton,
  renderApp,
  startLesson,
} from '../support/renderApp';

describe('acceptance checks', () => {
  it('1. a fresh install leads from Welcome to the Home of the first profile', async () => {
    await renderApp();
    expect(screen.getByText('Totul rămâne pe acest dispozitiv')).toBeVisible();

    await pressButton('Creează primul profil');
    typeName('Ana');
    await pressControl('radio', 'Clasa I');
    await pressButton('Salvează');

    expect(screen.getByText('Bună, Ana!')).toBeVisible();
    expect(screen.getByLabelText('Vorbește cu Țopi')).toBeVisible();
    expect(screen.getByLabelText('0 XP')).toBeVisible();
    expect(screen.getByLabelText('0 zile la rând')).toBeVisible();
  });

  it('2. Sciences and History appear when a grade-2 profile moves to grade 4', async () => {
    await renderApp({profiles: [{name: 'Ana', grade: 2}]});
    expect(querySubjectTile('Matematică')).toBeVisible();
    expect(querySubjectTile('Științe')).toBeNull();
    expect(querySubjectTile('Istorie')).toBeNull();

    await openProfileEditor('Ana');
    await pressControl('radio', 'Clasa a IV-a');
    await pressButton('Salvează');
    await returnToHome('Ana');

    expect(querySubjectTile('Științe')).toBeVisible();
    expect(querySubjectTile('Istorie')).toBeVisible();
  });

  it('9. stars earned by one profile do not appear on another', async () => {
    await renderApp({profiles: [{name: 'Ana'}, {name: 'Matei'}]});
    await selectProfile('Ana');
    for (const exercise of await startLesson('g1-ten-exercises')) {
      await answerExercise(exercise, true);
      await pressButton('Mai departe');
    }
    await pressButton('Acasă');
    expect(screen.getByLabelText('3 stele')).toBeVisible();

    await pressButton('Schimbă profilul');
    await selectProfile('Matei');

    expect(screen.getByLabelText('0 stele')).toBeVisible();
    expect(screen.getByLabelText('0 XP')).toBeVisible();
  });

  it('10. three wrong answers disable the gate for 30 s', async () => {
    await renderApp({profiles: [{name: 'Ana'}, {name: 'Matei'}]});
    await lockGate();

    // The last press has already advanced the time by PRESS_THROTTLE_MS.
    await advanceTime(29_999 - PRESS_THROTTLE_MS);
    expect(screen.getAllByRole('button', {disabled: true})).toHaveLength(12);

    await advanceTime(1);
    expect(screen.queryAllByRole('button', {disabled: true})).toHaveLength(0);
  });

  it('11. a profile recreated under a deleted name has no progress', async () => {
    await renderApp({
      profiles: [
        {name: 'Ana', stats: {xp: 90}, results: {'g1-ten-exercises': {}}},
      ],
    });
    expect(screen.getByLabelText('3 stele')).toBeVisible();

    await openProfileEditor('Ana');
    await pressButton('Șterge profilul');
    await pressButton('Șterge');
    await pressButton('Adaugă un profil');
    typeName('Ana');
    await pressControl('radio', 'Clasa I');
    await pressButton('Salvează');
    await returnToHome('Ana');

    expect(screen.getByLabelText('0 stele')).toBeVisible();
    expect(screen.getByLabelText('0 XP')).toBeVisible();
  });
});
