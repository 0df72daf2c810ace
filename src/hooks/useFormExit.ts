import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

interface FormExit {
  /** The value for `DiscardChangesGuard`. */
  hasUnsavedChanges: boolean;
  closeForm(): void;
}

/** Closes a form after the render that releases its `DiscardChangesGuard`. */
export function useFormExit(isDirty: boolean): FormExit {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return {
    hasUnsavedChanges: isDirty && !isClosing,
    closeForm: () => setIsClosing(true),
  };
}
