/** Calls the last argument of the last call to `addListener`, which must be a Jest mock. */
export function callLastListener(addListener: unknown, ...eventArguments: unknown[]) {
  return (addListener as jest.Mock).mock.lastCall.at(-1)(...eventArguments);
}
