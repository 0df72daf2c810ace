import {useEffect, useRef} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {getArrowDirection, type Guidance} from '../model/guidance';
import {useIsScreenVisible} from './useIsScreenVisible';

/** Leaves out the distances, which change on every fix. */
function getInstructionKey(guidance: Guidance): string {
  return [
    guidance.state,
    'instruction' in guidance && guidance.instruction.kind,
    getArrowDirection(guidance),
    guidance.state === 'enRoute' && guidance.leg.to.id,
  ].join();
}

/** Has the screen reader speak `sentence` when the instruction changes. */
export function useGuidanceAnnouncement(
  guidance: Guidance,
  sentence: string,
): void {
  const {screenReader} = useServices();
  const isVisible = useIsScreenVisible();
  const instructionKey = getInstructionKey(guidance);
  const announcedKey = useRef(instructionKey);

  useEffect(() => {
    if (isVisible && instructionKey !== announcedKey.current) {
      announcedKey.current = instructionKey;
      screenReader.announceMessage(sentence);
    }
  }, [instructionKey, isVisible, screenReader, sentence]);
}
