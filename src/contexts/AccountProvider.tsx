import type {PropsWithChildren, ReactElement} from 'react';

export function AccountProvider({children}: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
