import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Notifies the listeners that React Native's AppState mock has recorded in this test. */
export async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener(state);
    }
  });
}
