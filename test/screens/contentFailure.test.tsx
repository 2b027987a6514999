import {screen} from '@testing-library/react-native';
import {readFixtureText} from '../support/fixturePack';
import {queryButton} from '../support/playLesson';
import {pressButton, renderApp} from '../support/renderApp';

const profiles = [{name: 'Ana'}];

describe('unreadable content', () => {
  test('a damaged unit file gives a friendly screen and a way back', async () => {
    await renderApp({
      profiles,
      readPackFile: async path =>
        readFixtureText(path).slice(
          0,
          path.startsWith('units/') ? 100 : undefined,
        ),
    });

    await pressButton(/^Începe: /);
    expect(screen.getByText('Lecția nu se deschide')).toBeOnTheScreen();
    await pressButton('Înapoi');

    expect(screen.getByText('Bună, Ana!')).toBeOnTheScreen();
  });

  test.each(['catalog.json', 'grades/1.json'])(
    'a failed read of %s can be retried',
    async failingPath => {
      let isFailing = true;
      await renderApp({
        profiles,
        readPackFile: async path =>
          isFailing && path === failingPath ? '' : readFixtureText(path),
      });
      expect(screen.getByText('Lecțiile nu se deschid')).toBeOnTheScreen();

      isFailing = false;
      await pressButton('Încearcă din nou');

      expect(screen.getByText('Bună, Ana!')).toBeOnTheScreen();
    },
  );

  test('an unexpected render error gives a screen that restarts the app', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const withoutSubjects = path =>
      JSON.stringify({...JSON.parse(readFixtureText(path)), subjects: []});
    await renderApp({
      profiles,
      readPackFile: async path => withoutSubjects(path),
    });

    expect(screen.getByText('Hopa, ne-am împiedicat!')).toBeOnTheScreen();
    expect(queryButton('Încearcă din nou')).toBeOnTheScreen();
    logError.mockRestore();
  });
});
