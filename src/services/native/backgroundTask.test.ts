import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('defines the task synchronously, and registers it for every 15 minutes', () => {
  void registerBackgroundTask(async () => {});

  expect(defineTask).toHaveBeenCalledWith('background-refresh', expect.any(Function));
  expect(registerTaskAsync).toHaveBeenCalledWith('background-refresh', { minimumInterval: 15 });
});

test.each([
  ['success', () => Promise.resolve(), BackgroundTaskResult.Success],
  ['failure', () => Promise.reject(new Error('Network Error')), BackgroundTaskResult.Failed],
])('reports the task’s %s to the system', async (_outcome, run, expectedResult) => {
  await registerBackgroundTask(run);

  const executeTask = jest.mocked(defineTask).mock.lastCall?.[1];

  expect(await executeTask?.({} as never)).toBe(expectedResult);
});
