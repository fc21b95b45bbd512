/** Renders the real routes on a test device, under Jest's fake timers. */
import { act, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { dismissCallPrompt } from '@/lib/feedback/callPrompt';
import { hideToast } from '@/lib/feedback/toast';
import { useTravelChoiceStore } from '@/lib/location/useMatchedPosition';
import { useLayerStore } from '@/lib/map/layerStore';
import { RuntimeProvider } from '@/lib/runtime/RuntimeProvider';
import type { TestDevice } from './testDevice';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Advances the fake clock, then flushes the promises, queries and cache writes that it started. */
export async function advanceTime(durationMs = 0): Promise<void> {
  for (const stepMs of [durationMs, 0, 100, 100]) await act(() => jest.advanceTimersByTimeAsync(stepMs));
}

export async function launchApp(device: TestDevice, url = '/', languageCode = 'en'): Promise<void> {
  jest.mocked(useLocales).mockReturnValue([{ languageCode }]);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  dismissCallPrompt();
  hideToast();
  for (const store of [useLayerStore, useTravelChoiceStore]) store.setState(store.getInitialState());
  renderRouter(`${__dirname}/../app`, {
    initialUrl: url,
    wrapper: ({ children }) => <RuntimeProvider adapters={device.adapters}>{children}</RuntimeProvider>,
  });
  await advanceTime();
}

/** Discards everything in memory and starts again from the device's storage. */
export async function restartApp(device: TestDevice, url = '/'): Promise<void> {
  screen.unmount();
  await launchApp(device, url);
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}

export async function setConnected(device: TestDevice, isConnected: boolean): Promise<void> {
  device.setConnected(isConnected);
  await advanceTime();
}
