import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStores} from '../../contexts/StoresContext';
import {useObservable} from '../../hooks/useObservable';
import {findPhoneNumbers} from '../../model/phoneNumber';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';
import {CallButton} from './CallButton';
import {ContactRow} from './ContactRow';

export function LostCardContacts(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {leaderContact, hotel} = useObservable(useStores().lostCard);
  const phoneNumbers = findPhoneNumbers(leaderContact);

  if (leaderContact === '' && hotel === '') {
    return (
      <AppButton
        variant="link"
        icon="add"
        label={t('paid.lostCard.addDetails')}
        onPress={() => navigation.navigate('LostCardForm')}
      />
    );
  }
  return (
    <>
      <ContactRow field="leaderContact" text={leaderContact} />
      {phoneNumbers.map(phoneNumber => (
        <CallButton key={phoneNumber} phoneNumber={phoneNumber} />
      ))}
      {leaderContact !== '' && phoneNumbers.length === 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('paid.lostCard.noPhoneNumber')}
        </AppText>
      )}
      <ContactRow field="hotel" text={hotel} />
    </>
  );
}
