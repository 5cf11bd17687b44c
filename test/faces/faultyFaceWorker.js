/** Stands in for the face worker: exits on the task `exit`, and echoes any other task's input. */
export function runTask({taskName, input}) {
  if (taskName === 'exit') {
    process.exit(1);
  }
  return {output: input};
}
