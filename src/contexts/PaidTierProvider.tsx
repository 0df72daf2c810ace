import type {PropsWithChildren, ReactElement} from 'react';

export function PaidTierProvider({children}: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
