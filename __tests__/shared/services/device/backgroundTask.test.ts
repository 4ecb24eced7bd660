import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from '@/shared/services/device/backgroundTask';
import { callLastListener } from '@/test/callLastListener';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('the defined task is registered with a 15-minute interval', () => {
  registerBackgroundTask(jest.fn(), jest.fn());
  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

test('a run calls the task and reports success', async () => {
  const runTask = jest.fn();
  registerBackgroundTask(runTask, jest.fn());
  expect(await callLastListener(defineTask)).toBe('success');
  expect(runTask).toHaveBeenCalledTimes(1);
});

test('a run that throws reports failure', async () => {
  registerBackgroundTask(() => {
    throw new Error('database is locked');
  }, jest.fn());
  expect(await callLastListener(defineTask)).toBe('failed');
});

test('a failed registration is logged', async () => {
  const error = new Error('Background tasks are restricted.');
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(error);
  expect(await new Promise((logError) => registerBackgroundTask(jest.fn(), logError))).toBe(error);
});
