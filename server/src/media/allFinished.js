/** `Promise.all` that fails only once all have ended, so that a clean-up misses no file still being written. */
export async function allFinished(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
