const TIME_SLICE_MS = 10;

/** Runs `steps` to its end, returning to the event loop at the first `yield` after each TIME_SLICE_MS. */
export async function runInTimeSlices<Result>(steps: Generator<void, Result>, signal?: AbortSignal): Promise<Result> {
  let deadline = performance.now() + TIME_SLICE_MS;
  let step = steps.next();
  while (!step.done) {
    if (performance.now() >= deadline) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal?.aborted) throw new Error('runInTimeSlices was aborted by its signal');
      deadline = performance.now() + TIME_SLICE_MS;
    }
    step = steps.next();
  }
  return step.value;
}
