import { createCoalescedTask } from './coalescedTask';

it('gives all calls during one run the result of a single later run', async () => {
  let runCount = 0;
  let laterResults;
  const runTask = createCoalescedTask(async () => {
    laterResults ??= [runTask(), runTask(), runTask()];
    return ++runCount;
  });

  expect(await runTask()).toBe(1);
  expect(await Promise.all(laterResults)).toEqual([2, 2, 2]);
});

it('runs again after a rejection', async () => {
  const runTask = createCoalescedTask(
    jest.fn().mockRejectedValueOnce(new Error('first run failed')).mockResolvedValue('done'),
  );

  await expect(runTask()).rejects.toThrow('first run failed');
  await expect(runTask()).resolves.toBe('done');
});
