import {MOSQUE_IDS, type MosqueId} from '@gate-finder/common/gates';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSignScanner} from '../../hooks/useSignScanner';
import {createGate, type Gate} from '../../model/gate';
import {AppButton} from '../AppButton';
import {DoubleTapGuard} from '../DoubleTapGuard';
import {EmptyState} from '../EmptyState';
import {GateCard} from '../gates/GateCard';
import {Viewfinder} from './Viewfinder';

interface ScanPanelProps {
  /** Renders the control that accepts a matched gate. */
  renderConfirmation(gate: Gate): ReactNode;
  /** Without it, a number that the map lacks can only be scanned again. */
  onSelectUnmapped?(mosqueId: MosqueId, gateNumber: number): void;
}

/** The viewfinder, replaced by the result once a sign has been read. */
export function ScanPanel({
  renderConfirmation,
  onSelectUnmapped,
}: ScanPanelProps): ReactElement {
  const {t} = useTranslation();
  const scanner = useSignScanner();
  const {scanState} = scanner;
  const rescanButton = (
    <AppButton
      variant="secondary"
      icon="scan"
      label={t('gates.scan.again')}
      onPress={scanner.resetScan}
    />
  );

  switch (scanState.kind) {
    case 'aiming':
    case 'reading':
      return <Viewfinder scanner={scanner} />;
    case 'failed':
    case 'noMatch':
      return (
        <EmptyState
          icon="alert"
          title={t(`gates.scan.${scanState.kind}Title`)}
          message={t(`gates.scan.${scanState.kind}Message`)}>
          {rescanButton}
        </EmptyState>
      );
    case 'needsMosque':
      return (
        <EmptyState
          icon="pin"
          title={t('gates.scan.mosqueTitle')}
          message={t('gates.scan.mosqueMessage')}>
          {MOSQUE_IDS.map(mosqueId => (
            <AppButton
              key={mosqueId}
              label={t(`gates.city.${mosqueId}`)}
              onPress={() => scanner.selectMosque(mosqueId)}
            />
          ))}
        </EmptyState>
      );
    case 'unmappedNumber':
      return (
        <EmptyState
          icon="map"
          title={t('gates.unmappedTitle', {number: scanState.gateNumber})}
          message={t(
            onSelectUnmapped
              ? 'gates.scan.unmappedCanSave'
              : 'gates.scan.unmappedRescan',
          )}>
          {onSelectUnmapped && (
            <AppButton
              label={t('gates.saveNumber', {number: scanState.gateNumber})}
              onPress={() =>
                onSelectUnmapped(scanState.mosqueId, scanState.gateNumber)
              }
            />
          )}
          {rescanButton}
        </EmptyState>
      );
    case 'match': {
      const gate = createGate(scanState.doorway, scanState.gateNumber);
      return (
        <EmptyState
          title={t('gates.scan.matchTitle', {number: gate.gateNumber})}>
          <GateCard gate={gate} />
          {renderConfirmation(gate)}
          {rescanButton}
          <DoubleTapGuard />
        </EmptyState>
      );
    }
  }
}
