import {useNavigation} from '@react-navigation/native';
import {useSetManualPosition} from './useSetManualPosition';

/** Returns a function that sets the "I am at" doorway and returns to the dial. */
export function useConfirmPosition(): (doorwayId: string) => Promise<void> {
  const navigation = useNavigation();
  const setManualPosition = useSetManualPosition();

  return async doorwayId => {
    // After a double tap, the first call has already closed this screen.
    if ((await setManualPosition(doorwayId)) && navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
