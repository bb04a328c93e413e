import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { createBackgroundRefresh } from '../backgroundRefresh.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const backgroundRefresh = createBackgroundRefresh();

test.each([
  ['Success', async () => {}],
  ['Failed', () => Promise.reject(new Error('The store did not open'))],
])('the task reports %s to the system', async (resultName, task) => {
  backgroundRefresh.defineTask(task);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult[resultName]);
});

test('setEnabled registers and unregisters the defined task', async () => {
  backgroundRefresh.defineTask(async () => {});
  const [taskName] = TaskManager.defineTask.mock.lastCall;

  await backgroundRefresh.setEnabled(true);
  await backgroundRefresh.setEnabled(false);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('a restricted system is not available', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus.Restricted);

  expect(await backgroundRefresh.isAvailable()).toBe(false);
});
