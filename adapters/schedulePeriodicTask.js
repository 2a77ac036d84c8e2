import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/**
 * Runs `task` in the background, no more often than every `intervalMinutes`; the system picks the time.
 * Call it while the entry loads, since a background launch renders no component.
 */
export function schedulePeriodicTask({ name, intervalMinutes, task }) {
  defineTask(name, async () => {
    try {
      await task();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Background task ${name} failed:`, error);
      return BackgroundTaskResult.Failed;
    }
  });

  registerTaskAsync(name, { minimumInterval: intervalMinutes }).catch((error) =>
    console.warn(`Background task ${name} could not be registered:`, error),
  );
}
