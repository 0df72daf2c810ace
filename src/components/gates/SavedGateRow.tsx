import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {
  formatGateLabel,
  formatGateName,
  formatMosqueName,
} from '../../i18n/formatGate';
import type {SavedGate} from '../../model/savedGates';
import {GateRow} from './GateRow';

interface SavedGateRowProps {
  savedGate: SavedGate;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function SavedGateRow({
  savedGate,
  style,
  onPress,
}: SavedGateRowProps): ReactElement {
  const {t} = useTranslation();
  const mosqueName = formatMosqueName(t, savedGate);
  return (
    <GateRow
      gateNumbers={[savedGate.gateNumber]}
      name={formatGateName(t, savedGate)}
      label={formatGateLabel(t, savedGate)}
      notes={savedGate.active ? [mosqueName, t('gates.active')] : [mosqueName]}
      isHighlighted={savedGate.active}
      style={style}
      onPress={onPress}
    />
  );
}
