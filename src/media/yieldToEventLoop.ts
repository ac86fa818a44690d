/** Lets input and rendering run. `setImmediate` would not: it is a microtask in React Native. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
