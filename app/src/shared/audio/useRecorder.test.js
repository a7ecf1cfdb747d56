import { act, renderHook } from '@testing-library/react-native';

import { changeAppState } from '../../../test/appState';
import { ServicesContext } from '../services';
import { useRecorder } from './useRecorder';

const services = { recordingStore: { add: jest.fn(), delete: jest.fn() } };

async function renderRunningRecorder() {
  jest.useFakeTimers();
  const onRecorded = jest.fn();
  const onRender = jest.fn();
  const { result } = renderHook(
    () => {
      onRender();
      return useRecorder({ timeLimitMs: 60_000, onRecorded });
    },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  await act(() => result.current.recorder.start());
  return { onRecorded, onRender };
}

test('leaving the foreground finishes the recording', async () => {
  const { onRecorded } = await renderRunningRecorder();

  await act(async () => changeAppState('background'));

  expect(onRecorded).toHaveBeenCalledTimes(1);
});

test('level samples do not re-render the owner of the recorder', async () => {
  const { onRender } = await renderRunningRecorder();
  onRender.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(onRender).not.toHaveBeenCalled();
});
