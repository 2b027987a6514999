import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, pressButton} from './renderApp';

export const queryGateQuestion = () => screen.queryByText(/^\d × \d =$/);

export function getGateProduct() {
  const [leftFactor, rightFactor] =
    queryGateQuestion().props.children.match(/\d/g);
  return leftFactor * rightFactor;
}

export async function submitGateAnswer(answer) {
  for (const digit of String(answer)) {
    fireEvent.press(screen.getByRole('button', {name: digit}));
  }
  await pressButton('Confirmă');
}

export async function passGate() {
  await submitGateAnswer(getGateProduct());
}

/** Starts at the picker or at Home. */
export async function openGateScreen() {
  if (screen.queryByRole('button', {name: 'Schimbă profilul'})) {
    await pressButton('Schimbă profilul');
  }
  await pressButton('Zona părinților');
}

export async function lockGate() {
  await openGateScreen();
  for (const wrongAnswer of [1, 2, 3]) {
    await submitGateAnswer(wrongAnswer);
  }
}

export async function openParentArea() {
  await openGateScreen();
  await passGate();
}

export async function openProfileEditor(name) {
  await openParentArea();
  await pressButton(`Editează profilul ${name}`);
}

export function typeName(name) {
  fireEvent.changeText(screen.getByLabelText('Numele copilului'), name);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(0);
}

/** Goes from the Parent Area to the Home of `name`. */
export async function returnToHome(name) {
  await pressButton('Înapoi');
  await selectProfile(name);
}

export async function selectProfile(name) {
  await pressButton(new RegExp(`^${name}, Clasa`));
}

export const querySubjectTile = title =>
  screen.queryByRole('button', {name: new RegExp(`^${title}, `)});
