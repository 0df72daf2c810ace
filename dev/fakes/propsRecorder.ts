import {useLayoutEffect} from 'react';

export interface PropsRecorder<Props> {
  useRecordedProps(props: Props): void;
  isMounted(): boolean;
  /** Throws when the component is not mounted. */
  getProps(): Props;
}

/** Gives a fake component's controls access to its current props. */
export function createPropsRecorder<Props>(
  componentName: string,
): PropsRecorder<Props> {
  let mountedProps: Props | null = null;

  return {
    useRecordedProps(props) {
      useLayoutEffect(() => {
        mountedProps = props;
        return () => {
          mountedProps = null;
        };
      }, [props]);
    },
    isMounted: () => mountedProps !== null,
    getProps() {
      if (mountedProps === null) {
        throw new Error(`${componentName} is not mounted`);
      }
      return mountedProps;
    },
  };
}
