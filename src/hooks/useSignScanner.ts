import type {MosqueId} from '@gate-finder/common/gates';
import {useCallback, useRef, useState, type RefObject} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {findMosqueAt} from '../model/geometry';
import {
  interpretSign,
  type SignInterpretation,
  type SignLine,
} from '../model/signMatch';
import type {CameraHandle} from '../types/device';
import {usePosition} from './usePosition';

export type ScanState =
  SignInterpretation | {kind: 'aiming'} | {kind: 'reading'} | {kind: 'failed'};

export interface SignScanner {
  cameraRef: RefObject<CameraHandle | null>;
  scanState: ScanState;
  readSign(): Promise<void>;
  /** Answers the `needsMosque` state. */
  selectMosque(mosqueId: MosqueId): void;
  resetScan(): void;
  handleCameraError(): void;
}

export function useSignScanner(): SignScanner {
  const {photoFiles, textRecognizer} = useServices();
  const {position} = usePosition();
  const cameraRef = useRef<CameraHandle>(null);
  const [lines, setLines] = useState<SignLine[]>([]);
  const [scanState, setScanState] = useState<ScanState>({kind: 'aiming'});

  async function captureLines(): Promise<SignLine[]> {
    if (cameraRef.current === null) {
      throw new Error('Cannot capture: cameraRef.current=null');
    }
    const imageUri = await cameraRef.current.capturePhoto();
    try {
      return await textRecognizer.recognizeLines(imageUri);
    } finally {
      photoFiles.deleteTemporaryFile(imageUri);
    }
  }

  async function readSign(): Promise<void> {
    setScanState({kind: 'reading'});
    try {
      const capturedLines = await captureLines();
      setLines(capturedLines);
      setScanState(
        interpretSign(capturedLines, position && findMosqueAt(position)),
      );
    } catch {
      setScanState({kind: 'failed'});
    }
  }

  return {
    cameraRef,
    scanState,
    readSign,
    selectMosque: mosqueId => setScanState(interpretSign(lines, mosqueId)),
    resetScan: () => setScanState({kind: 'aiming'}),
    handleCameraError: useCallback(() => setScanState({kind: 'failed'}), []),
  };
}
