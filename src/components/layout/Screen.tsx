import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';
import {ScreenHeader} from './ScreenHeader';

interface ScreenProps extends Omit<ScreenFrameProps, 'header'> {
  title: string;
  headerAction?: ReactNode;
}

/** A titled screen. Unless it is a tab, it has a back button. */
export function Screen({
  title,
  headerAction,
  ...frameProps
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenFrame
      {...frameProps}
      header={
        <ScreenHeader
          title={title}
          action={headerAction}
          onBack={frameProps.isTab ? undefined : navigation.goBack}
        />
      }
    />
  );
}
