import {createContext, useContext, type Context} from 'react';

/** Returns a context and a hook that throws when its provider is missing. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`Missing provider: contextName=${contextName}`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
