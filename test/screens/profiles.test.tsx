import {fireEvent, screen} from '@testing-library/react-native';
import {
  openProfileEditor,
  passGate,
  pressControl,
  querySubjectTile,
  selectProfile,
  typeName,
} from '../support/adultActions';
import {advanceTime, pressButton, renderApp} from '../support/renderApp';

const profiles = [{name: 'Ana'}, {name: 'Matei'}];
const queryButton = name => screen.queryByRole('button', {name});

async function openNewProfile() {
  await renderApp({profiles});
  await pressButton('Profil nou');
  await passGate();
}

describe('the picker', () => {
  it('offers only a new profile when the list is empty', async () => {
    await renderApp({profiles: []});
    expect(queryButton('Profil nou')).toBeVisible();
    expect(queryButton(/, Clasa/)).toBeNull();
  });

  it('offers no new profile beside eight', async () => {
    await renderApp({profiles: [...'ABCDEFGH'].map(name => ({name}))});
    expect(screen.getAllByRole('button', {name: /, Clasa/})).toHaveLength(8);
    expect(queryButton('Profil nou')).toBeNull();
  });

  it.each([
    ['2027-01-10', 'Ana, Clasa I, 4 zile la rând'],
    ['2027-01-09', 'Ana, Clasa I, 0 zile la rând'],
  ])('after a lesson on %s shows "%s"', async (lastActiveDate, label) => {
    const ana = {name: 'Ana', stats: {streakCount: 4, lastActiveDate}};
    await renderApp({profiles: [ana, {name: 'Matei'}]});
    expect(queryButton(label)).toBeVisible();
  });

  it('switches profile in two taps from Home', async () => {
    await renderApp({profiles});
    await selectProfile('Ana');
    await pressButton('Schimbă profilul');
    await selectProfile('Matei');
    expect(screen.getByText('Bună, Matei!')).toBeVisible();
  });

  it('shows a name with markup as plain text', async () => {
    await renderApp({profiles: [{name: '<b>Ana</b> $& {0}'}, {name: 'Matei'}]});
    expect(screen.getByText('<b>Ana</b> $& {0}')).toBeVisible();
  });
});

describe('the editor', () => {
  it.each([
    [' ', 'Scrieți un nume cu cel puțin o literă sau o cifră.'],
    ['.', 'Scrieți un nume cu cel puțin o literă sau o cifră.'],
    ['a'.repeat(21), 'Numele poate avea cel mult 20 de caractere.'],
    [' ana ', 'Există deja un profil „ana”.'],
  ])('rejects the name %j inline', async (name, message) => {
    await openNewProfile();
    typeName(name);
    await pressButton('Salvează');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('does not report a duplicate that is still being typed', async () => {
    await openNewProfile();
    typeName('Ana');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('saves every field across a restart', async () => {
    const {storage, unmount} = await renderApp({profiles});
    await openProfileEditor('Ana');
    typeName('Anca');
    await pressControl('radio', 'Clasa a III-a');
    await pressControl('radio', 'Violet');
    await pressControl('switch', 'Citește cu voce tare');
    await pressButton('Salvează');
    unmount();

    await renderApp({storage});
    await openProfileEditor('Anca');
    expect(screen.getByRole('radio', {name: 'Clasa a III-a'})).toBeChecked();
    expect(screen.getByRole('radio', {name: 'Violet'})).toBeChecked();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('returns to the picker with one new profile after a triple tap', async () => {
    await openNewProfile();
    typeName('Ilinca');
    const saveButton = queryButton('Salvează');
    [1, 2, 3].forEach(() => fireEvent.press(saveButton));
    await advanceTime(0);
    expect(screen.getAllByRole('button', {name: /, Clasa/})).toHaveLength(3);
  });

  it('closes without a question when nothing changed', async () => {
    await openNewProfile();
    await pressButton('Înapoi');
    expect(screen.getByText('Cine învață azi?')).toBeVisible();
  });

  it('keeps unsaved changes when the adult chooses to stay', async () => {
    await openNewProfile();
    typeName('Ilinca');
    await pressButton('Înapoi');
    await pressButton('Rămâi');
    expect(screen.getByDisplayValue('Ilinca')).toBeVisible();
  });

  it('discards unsaved changes after a confirmation', async () => {
    await openNewProfile();
    typeName('Ilinca');
    await pressButton('Înapoi');
    await pressButton('Ieși');
    expect(screen.getAllByRole('button', {name: /, Clasa/})).toHaveLength(2);
  });

  it('warns that deleting erases all progress', async () => {
    await renderApp({profiles});
    await openProfileEditor('Ana');
    await pressButton('Șterge profilul');
    expect(screen.getByText(/^Tot progresul va fi șters/)).toBeVisible();
  });

  it('keeps the profile when the deletion is cancelled', async () => {
    await renderApp({profiles});
    await openProfileEditor('Ana');
    await pressButton('Șterge profilul');
    await pressButton('Păstrează');
    await pressButton('Înapoi');
    expect(queryButton('Editează profilul Ana')).toBeVisible();
  });

  it('deletes an edited profile without asking about the changes', async () => {
    await renderApp({profiles});
    await openProfileEditor('Ana');
    typeName('Anca');
    await pressButton('Șterge profilul');
    await pressButton('Șterge');
    expect(screen.getAllByLabelText(/^Editează profilul/)).toHaveLength(1);
  });
});

describe('the Grade Browser', () => {
  async function browseGradeFour() {
    await renderApp({profiles: [{name: 'Ana', allGrades: true}]});
    await pressButton('Alte clase');
    await pressButton('Clasa a IV-a');
  }

  it('is not offered without the all-grades option', async () => {
    await renderApp({profiles: [{name: 'Ana'}]});
    expect(queryButton('Alte clase')).toBeNull();
  });

  it('shows the assistant and subjects of the browsed grade', async () => {
    await browseGradeFour();
    expect(screen.getByLabelText('Vorbește cu Martin')).toBeVisible();
    expect(querySubjectTile('Istorie')).toBeVisible();
  });

  it('returns to the grade of the profile', async () => {
    await browseGradeFour();
    await pressButton('Înapoi');
    await pressButton('Clasa I, Clasa ta');
    expect(screen.getByText('Bună, Ana!')).toBeVisible();
  });
});
