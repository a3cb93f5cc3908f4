/**
 * The bank's deferred work. With `usesTimers`, a task runs after its delay. Without, it waits for
 * `runPendingTasks`, so that a test decides when it happens and never sleeps.
 */
export function createTaskQueue({ usesTimers }) {
  const tasks = new Set();
  let isStopped = false;

  function startTask(task) {
    clearTimeout(task.timer);
    task.completion ??= Promise.resolve()
      .then(task.run)
      .finally(() => tasks.delete(task));
    return task.completion;
  }

  return {
    scheduleTask({ accountNumber, delayMs }, run) {
      if (isStopped) return;
      const task = { accountNumber, run };
      if (usesTimers) task.timer = setTimeout(() => startTask(task), delayMs);
      tasks.add(task);
    },

    /** Runs the tasks of one account, or of all, in order; also those that they schedule. */
    async runPendingTasks({ accountNumber, maxCount = Infinity } = {}) {
      let taskCount = 0;
      for (const task of tasks) {
        if (taskCount >= maxCount) break;
        if (accountNumber && task.accountNumber !== accountNumber) continue;
        await startTask(task);
        taskCount += 1;
      }
      return { taskCount };
    },

    cancelTasks() {
      isStopped = true;
      for (const task of tasks) clearTimeout(task.timer);
      tasks.clear();
    },
  };
}
