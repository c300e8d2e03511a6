/** Concurrent tasks whose first failure is thrown only after all of them have stopped. */
export class TaskGroup {
  private readonly runningTasks = new Set<Promise<unknown>>();
  private readonly errors: unknown[] = [];

  addTask(task: Promise<void>): void {
    const runningTask: Promise<unknown> = task
      .catch((error: unknown) => this.errors.push(error))
      .then(() => this.runningTasks.delete(runningTask));
    this.runningTasks.add(runningTask);
  }

  /** Resolves when no more than `taskCount` tasks are running and none has failed. */
  async waitUntilAtMost(taskCount: number): Promise<void> {
    while (this.runningTasks.size > (this.errors.length > 0 ? 0 : taskCount)) await Promise.race(this.runningTasks);
    if (this.errors.length > 0) throw this.errors[0];
  }
}
