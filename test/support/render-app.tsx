import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import React from 'react';
import { App } from '../../App';
import { loadRuntime } from '../../src/store/runtime';
import { selectIsIndexing } from '../../src/store/search/ranking-selectors';
import { createFakePhone } from '../fakes';
import { createStoredRows } from './stored-rows';

const SEARCH_LABEL = 'Search apps, people, anything';

/** Waits until every source is read and indexed. */
export async function waitUntilIndexed(phone) {
  const { store } = await loadRuntime(phone.services);
  await act(() => new Promise(resolve => setTimeout(resolve, 0)));
  await waitFor(() => expect(selectIsIndexing(store.getState())).toBe(false));
}

/** Renders the app on an existing fake phone. */
export async function renderApp(phone) {
  await render(<App services={phone.services} />);
  await act(() => loadRuntime(phone.services));
  await waitUntilIndexed(phone);
  return phone;
}

/** Renders the app, past onboarding, on a new fake phone with `slices` stored. */
export function startApp(phoneState = {}, slices = {}) {
  const storage = {
    ...createStoredRows({ onboarding: { isComplete: true }, ...slices }),
    ...phoneState.storage,
  };
  return renderApp(createFakePhone({ ...phoneState, storage }));
}

/** Ends the app's process and starts a new one on what the phone has stored. */
export async function restartApp(phone, changes = {}) {
  await screen.unmount();
  return renderApp(createFakePhone({ ...phone.state, ...changes }));
}

/** Changes the phone under the running app. */
export async function updatePhone(phone, changes) {
  await act(async () => phone.update(changes));
  await waitUntilIndexed(phone);
}

export function getSearchField() {
  return screen.getByLabelText(SEARCH_LABEL);
}

export async function typeQuery(text) {
  await fireEvent.changeText(await screen.findByLabelText(SEARCH_LABEL), text);
}

export async function pressEnter(text = getSearchField().props.value) {
  await fireEvent(getSearchField(), 'submitEditing', { nativeEvent: { text } });
}

/** Presses the control with this accessible name, once it is there. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function longPressControl(name) {
  await fireEvent(await screen.findByRole('button', { name }), 'longPress');
}

/** Answers the open dialog. */
export async function answerDialog(name) {
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  await userEvent.press(dialog.getByRole('button', { name }));
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

/** Opens the Settings tab, then the row with this title. */
export async function openSettings(title) {
  await openTab('Settings');
  await pressControl(new RegExp(`^${title}`));
}

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

/** The titles of the shortcut rows on screen, best first. */
export function listRowTitles() {
  return screen.queryAllByTestId('shortcut-title').map(getText);
}

/** Types `query`, presses Enter, and comes back from the app that opened. */
export async function launchTopResult(phone, query) {
  const launchCount = phone.state.launches.length;
  await typeQuery(query);
  await pressEnter();
  await waitFor(() =>
    expect(phone.state.launches).toHaveLength(launchCount + 1),
  );
  await act(async () => phone.returnToApp());
}
