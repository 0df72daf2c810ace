import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatMosqueName} from '../../i18n/formatGate';
import type {Gate} from '../../model/gate';
import {Card} from '../Card';
import {GateSummary} from './GateSummary';

interface GateCardProps {
  gate: Gate;
  /** Precedes the mosque's name. */
  caption?: string;
}

export function GateCard({gate, caption}: GateCardProps): ReactElement {
  const {t} = useTranslation();
  const mosqueName = formatMosqueName(t, gate);
  return (
    <Card accessible>
      <GateSummary
        gate={gate}
        caption={caption ? `${caption}\n${mosqueName}` : mosqueName}
      />
    </Card>
  );
}
