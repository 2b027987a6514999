import {createStorageEntries} from '../../dev/fakes/createStorageEntries';
import {createSampleProfiles} from '../../dev/sampleProfiles';
import {packPaths} from '../../src/domain/content/pack';
import {readFixtureText} from '../support/fixturePack';
import {tapButton} from '../support/playExercise';

const profiles = createSampleProfiles(
  JSON.parse(readFixtureText(packPaths.catalog)),
  new Date(),
);

async function submitGateAnswer(player, answer) {
  for (const digit of String(answer)) {
    await player.page.getByRole('button', {name: digit, exact: true}).tap();
  }
  await tapButton(player, 'Confirmă');
}

async function openParentArea(player) {
  await tapButton(player, 'Zona părinților');
  const [leftFactor, rightFactor] = (
    await player.page.getByText(/^\d × \d =$/).innerText()
  ).match(/\d/g);
  await submitGateAnswer(player, leftFactor * rightFactor);
}

async function clickButton({page}, name) {
  await page.getByRole('button', {name, exact: true}).first().click();
}

export const adultScenarios = {
  async firstLaunch({launchApp, capture}) {
    const player = await launchApp();
    await capture('welcome');
    await tapButton(player, 'Creează primul profil');
    await capture('editor');
    await clickButton(player, 'Salvează');
    await capture('editor-empty-name');
  },

  async gate({launchApp, capture}) {
    const player = await launchApp({storageEntries: createStorageEntries([])});
    await capture('picker-empty');
    await tapButton(player, 'Zona părinților');
    await submitGateAnswer(player, 1);
    await capture('wrong-answer');
    await submitGateAnswer(player, 2);
    await submitGateAnswer(player, 3);
    await capture('locked');
  },

  async picker({launchApp, capture}) {
    await launchApp({
      storageEntries: createStorageEntries(profiles.slice(0, 3)),
    });
    await capture('three-profiles');
    await launchApp({storageEntries: createStorageEntries(profiles)});
    await capture('eight-profiles');
  },

  async parentArea({launchApp, capture}) {
    const player = await launchApp({
      storageEntries: createStorageEntries(profiles, {
        lastProfileId: 'profile-1',
      }),
    });
    await openParentArea(player);
    await capture('children');
    await clickButton(player, 'Resetează progresul');
    await capture('reset-dialog');
    await clickButton(player, 'Păstrează');
    await capture('options');
    await player.page
      .getByRole('button', {name: 'Despre aplicație'})
      .scrollIntoViewIfNeeded();
    await capture('sound');
    await clickButton(player, 'Despre aplicație');
    await capture('about');
  },

  async editor({launchApp, capture}) {
    const player = await launchApp({
      storageEntries: createStorageEntries(profiles),
    });
    await openParentArea(player);
    await capture('parent-area-collapsed');
    await clickButton(player, 'Editează profilul MaximilianConstantin');
    await player.page
      .getByLabel('Numele copilului')
      .fill('Alexandra-Maria Ștef');
    await tapButton(player, 'Salvează');
    await capture('duplicate-name');
    await clickButton(player, 'Șterge profilul');
    await capture('delete-dialog');
    await clickButton(player, 'Păstrează');
    await tapButton(player, 'Înapoi');
    await capture('discard-dialog');
  },

  async storageFailure({launchApp, capture}) {
    await launchApp({previewSettings: {failsReads: true}});
    await capture('unreadable');
    await launchApp({storageEntries: [['profiles', '{"formatVersion":2}']]});
    await capture('newer-version');
    const entries = new Map(createStorageEntries(profiles.slice(0, 2))).set(
      'results:profile-1',
      '{',
    );
    await openParentArea(
      await launchApp({
        storageEntries: [...entries],
        previewSettings: {failsWrites: true},
      }),
    );
    await capture('notices');
  },
};
