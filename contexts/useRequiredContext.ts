import { use, type Context } from 'react';

/** Reads `context`, and throws when no provider is above the calling component. */
export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('The component must be rendered inside AppProviders');
  return value;
}
