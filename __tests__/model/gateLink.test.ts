import {DOORWAYS} from '@gate-finder/common/gates';
import {formatGateLink, parseGateLink} from '../../src/model/gateLink';

describe('gate links', () => {
  it('round-trips every gate number', () => {
    const gates = DOORWAYS.flatMap(({id, gateNumbers}) =>
      gateNumbers.map(gateNumber => ({doorwayId: id, gateNumber})),
    );

    expect(gates.map(gate => parseGateLink(formatGateLink(gate)).gate)).toEqual(
      gates,
    );
  });

  it('round-trips an unmapped gate with its doorway', () => {
    const gate = {doorwayId: 'mk-45', gateNumber: 50};

    expect(formatGateLink(gate)).toBe('gatefinder://gate/makkah/50?near=45');
    expect(parseGateLink(formatGateLink(gate)).gate).toEqual(gate);
  });

  it.each([
    ' GateFinder://Gate/Makkah/79 ',
    'gatefinder://gate/makkah/٧٩',
    'gatefinder://gate/makkah/79/',
    'gatefinder://gate/makkah/79.',
    'gatefinder://gate/makkah/79?near=45',
  ])('reads "%s" as gate 79', url => {
    expect(parseGateLink(url).gate).toEqual({
      doorwayId: 'mk-79',
      gateNumber: 79,
    });
  });

  it.each([
    '',
    'gatefinder://',
    'https://gate/makkah/79',
    'gatefinder://gate/makkah/0',
    'gatefinder://gate/makkah/7900',
    'gatefinder://gate/makkah/7.9',
    'gatefinder://gate/makkah/%',
  ])('refuses "%s" as malformed', url => {
    expect(parseGateLink(url)).toEqual({kind: 'malformed'});
  });

  it.each([
    'gatefinder://gate/jeddah/1',
    'gatefinder://gate/madinah/79',
    'gatefinder://gate/makkah/50?near=51',
  ])('refuses "%s" as unknown', url => {
    expect(parseGateLink(url)).toEqual({kind: 'unknownGate'});
  });
});
