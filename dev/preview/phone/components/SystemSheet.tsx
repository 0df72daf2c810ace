import type {ReactElement} from 'react';
import {useObservable} from '../../../../src/hooks/useObservable';
import type {WritableObservable} from '../../../../src/utils/observable';

export interface SystemSheetContent {
  title: string;
  text: string;
}

interface SystemSheetProps {
  sheet: WritableObservable<SystemSheetContent | null>;
}

/** Shows what the app passed to the system: a shared text, or a URL to open. */
export function SystemSheet({sheet}: SystemSheetProps): ReactElement | null {
  const content = useObservable(sheet);
  if (!content) {
    return null;
  }

  return (
    <section
      className="system-surface system-sheet"
      aria-label={content.title}
      dir="ltr">
      <strong>{content.title}</strong>
      <p dir="auto">{content.text}</p>
      <button onClick={() => sheet.setValue(null)}>Dismiss sheet</button>
    </section>
  );
}
