/** Resolves in a later task, so that input and rendering run between batches of long work. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
