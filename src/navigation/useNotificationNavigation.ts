import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useStores} from '../contexts/StoresContext';

/** Opens the target of each pressed notification. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const {notifications} = useServices();
  const {savedGates} = useStores();

  useEffect(
    () =>
      notifications.subscribeToPresses(target => {
        if (target.type === 'foundItem') {
          navigation.navigate('FoundItem', {id: target.id});
        } else if (target.type === 'lostItem') {
          navigation.navigate('Matches', {lostItemId: target.id});
        } else {
          const gate = savedGates.getValue().find(({id}) => id === target.id);
          if (gate) {
            navigation.navigate('Dial', {gate});
          }
        }
      }),
    [navigation, notifications, savedGates],
  );
}
