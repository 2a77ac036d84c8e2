import * as fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { coalesceCalls, runConcurrently } from '../../common/services/concurrency.js';

describe('coalesceCalls', () => {
  test('runs once more for any number of calls made during a run', async () => {
    const task = jest.fn(() => setImmediate());
    const requestRun = coalesceCalls(task);

    await Promise.all([requestRun(), requestRun(), requestRun(), requestRun()]);

    expect(task).toHaveBeenCalledTimes(2);
  });

  test('runs the queued call after a failed run', async () => {
    const requestRun = coalesceCalls(
      jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(),
    );

    const results = await Promise.allSettled([requestRun(), requestRun()]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('runConcurrently', () => {
  test('handles each item once, within the concurrency limit', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.nat()),
        fc.integer({ min: 1, max: 5 }),
        async (items, concurrency) => {
          const startedItems = [];
          let activeCount = 0;
          await runConcurrently(items, concurrency, async (item) => {
            startedItems.push(item);
            activeCount += 1;
            expect(activeCount).toBeLessThanOrEqual(concurrency);
            await setImmediate();
            activeCount -= 1;
          });
          expect(startedItems).toEqual(items);
        },
      ),
      { seed: 1 },
    ));

  test('starts no item after a failure', async () => {
    const task = jest.fn().mockRejectedValue(new Error('Request failed'));

    await expect(runConcurrently([1, 2, 3, 4], 2, task)).rejects.toThrow('Request failed');
    expect(task).toHaveBeenCalledTimes(2);
  });
});
