import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HijriDateCaption} from '../components/calendar/HijriDateCaption';
import {Card, cardStyles} from '../components/Card';
import {GuidanceCard} from '../components/guidance/GuidanceCard';
import {ActiveGateHeader} from '../components/home/ActiveGateHeader';
import {HomeActions} from '../components/home/HomeActions';
import {NoGateCard} from '../components/home/NoGateCard';
import {UnreadableDataBanner} from '../components/home/UnreadableDataBanner';
import {IllustratedScreen} from '../components/layout/IllustratedScreen';
import {useActiveGate} from '../hooks/useSavedGates';
import {formatMosqueName} from '../i18n/formatGate';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const activeGate = useActiveGate();

  return (
    <IllustratedScreen
      pillLabel={
        activeGate ? formatMosqueName(t, activeGate) : t('common.shortAppName')
      }
      caption={<HijriDateCaption />}>
      <UnreadableDataBanner />
      {activeGate ? (
        <Card style={cardStyles.hero}>
          <ActiveGateHeader savedGate={activeGate} />
          <GuidanceCard key={activeGate.id} gate={activeGate} />
        </Card>
      ) : (
        <NoGateCard />
      )}
      <HomeActions hasGate={activeGate !== null} />
    </IllustratedScreen>
  );
}
