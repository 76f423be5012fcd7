import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { AppProviders } from '@/components/navigation/AppProviders';
import { resetStores } from '@/stores/resetStores';

// It has no position, so Touchable never takes two of them as a double tap.
const PRESS_EVENT = { nativeEvent: {} };

const appStateListeners = new Set<(state: string) => void>();

/** Lets pending database work, query notifications and short animations finish. */
export async function flushUpdates(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Launches the app's real routes with services. */
export async function renderApp(services, initialUrl = '/') {
  resetStores();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await flushUpdates();
  await flushUpdates();
}

export async function relaunchApp(services, initialUrl = '/') {
  screen.unmount();
  await renderApp(services, initialUrl);
}

export async function setAppState(state: 'active' | 'background') {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await flushUpdates();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1), PRESS_EVENT);
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Both presses arrive before the next render. */
export async function pressButtonTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button, PRESS_EVENT);
  fireEvent.press(button, PRESS_EVENT);
  await flushUpdates();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Selects instant in the open date or time picker. */
export async function pickInstant(instant: Date) {
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', instant);
  await flushUpdates();
}

export function selectTab(name: string) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}
