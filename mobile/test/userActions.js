import {fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import moment from 'moment';
import {advanceTimers} from './deviceActions.js';

/** Returns queries over the top sheet if one is open, else over the screen. */
export function getTopLayer() {
  const sheet = screen.queryAllByTestId('bottom-sheet').at(-1);
  return sheet ? within(sheet) : screen;
}

/** Waits for the element, fires the event, and lets the requests that it starts settle. */
async function fireOnElement(getElement, eventName, ...eventData) {
  const element = await waitFor(() => getElement(getTopLayer()));
  fireEvent(element, eventName, ...eventData);
  await advanceTimers(0);
}

export function pressByRole(role, name) {
  return fireOnElement(layer => layer.getByRole(role, {name}), 'press');
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function pressTab(name) {
  return pressByRole('tab', name);
}

export function typeInto(label, text) {
  return fireOnElement(layer => layer.getByLabelText(label), 'changeText', text);
}

export async function selectOption(fieldLabel, optionLabel) {
  await fireOnElement(layer => layer.getByTestId(`select ${fieldLabel}`), 'press');
  // Dropdown gives each option its label as testID.
  await fireOnElement(layer => layer.getByTestId(optionLabel), 'press');
}

async function pickFromWheel(fieldLabel, date) {
  await pressButton(fieldLabel);
  await fireOnElement(layer => layer.getByTestId('wheel-picker'), 'dateChange', date);
  await pressButton('Done');
}

export function pickDate(fieldLabel, date) {
  return pickFromWheel(fieldLabel, moment(date).toDate());
}

export function pickTime(fieldLabel, time) {
  return pickFromWheel(fieldLabel, moment(time, 'HH:mm').toDate());
}

export function scrollToListEnd() {
  return fireOnElement(layer => layer.getByTestId('paged-list'), 'endReached');
}

export async function signInThroughScreens(server, email) {
  await pressButton('Get started');
  await typeInto('Email', email);
  await pressButton('Send code');
  await typeInto('Six-digit code', server.readSignInCode(email));
}
