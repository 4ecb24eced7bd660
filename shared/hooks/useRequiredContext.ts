import { use, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`No provider for context ${context.displayName} above this component.`);
  }
  return value;
}
