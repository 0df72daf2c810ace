import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_SAVED_GATE_COUNT} from '../../model/savedGates';
import {Banner} from '../Banner';

const FEATURES = [
  {key: 'gates', icon: 'door'},
  {key: 'reminders', icon: 'bell'},
  {key: 'lostCard', icon: 'lostCard'},
  {key: 'alerts', icon: 'foundItems'},
] as const;

export function ProFeatureList(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {FEATURES.map(({key, icon}) => (
        <Banner
          key={key}
          icon={icon}
          title={t(`paid.feature.${key}.title`, {limit: MAX_SAVED_GATE_COUNT})}
          message={t(`paid.feature.${key}.message`)}
        />
      ))}
    </>
  );
}
