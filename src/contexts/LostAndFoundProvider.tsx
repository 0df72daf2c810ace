import type {PropsWithChildren, ReactElement} from 'react';

export function LostAndFoundProvider({
  children,
}: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
