import {DOORWAYS} from '@gate-finder/common/gates';
import fc from 'fast-check';
import {createGate} from '../../src/model/gate';
import {
  activateGate,
  addGate,
  listReplacementCandidates,
  removeGate,
} from '../../src/model/savedGates';

function createSavedGate(index, overrides = {}) {
  return {
    id: `gate-${index}`,
    ...createGate(DOORWAYS[index]),
    active: index === 0,
    ...overrides,
  };
}

function createSavedGates(gateCount) {
  return Array.from({length: gateCount}, (_, index) => createSavedGate(index));
}

describe('saved gates', () => {
  it('has exactly one active gate after any sequence of operations', () => {
    const operations = [
      (gates, index) => addGate(gates, createSavedGate(index)),
      (gates, index) => removeGate(gates, `gate-${index}`),
      (gates, index) => activateGate(gates, `gate-${index}`),
    ];
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.constantFrom(...operations), fc.nat(4))),
        steps => {
          const gates = steps.reduce(
            (current, [applyOperation, index]) =>
              applyOperation(current, index),
            [],
          );
          expect(gates.filter(gate => gate.active)).toHaveLength(
            Math.min(gates.length, 1),
          );
        },
      ),
      {seed: 1},
    );
  });

  it('keeps the id and details of a gate that is saved again', () => {
    const savedGate = createSavedGate(0, {shoeRack: '12'});

    expect(
      addGate([savedGate], createSavedGate(0, {id: 'new', shoeRack: ''})),
    ).toEqual([savedGate]);
  });

  it.each([
    [false, 0, 0],
    [false, 1, 1],
    [false, 4, 1],
    [true, 9, 0],
    [true, 10, 10],
  ])(
    'with isPro=%s and %d gates, has %d replacement candidates',
    (isPro, gateCount, expectedCount) => {
      expect(
        listReplacementCandidates(
          createSavedGates(gateCount),
          createSavedGate(20),
          isPro,
        ),
      ).toHaveLength(expectedCount);
    },
  );

  it('needs no replacement for a gate that is already saved', () => {
    expect(
      listReplacementCandidates(createSavedGates(1), createSavedGate(0), false),
    ).toEqual([]);
  });

  it('keeps the details of an unmapped gate that is tied to another doorway', () => {
    const savedGate = createSavedGate(0, {
      doorwayId: 'mk-45',
      gateNumber: 50,
      shoeRack: '12',
    });
    const newGate = createSavedGate(1, {doorwayId: 'mk-62', gateNumber: 50});

    expect(addGate([savedGate], newGate)).toEqual([
      {...savedGate, doorwayId: 'mk-62'},
    ]);
  });

  it('keeps one number of both mosques as two gates', () => {
    const makkahGate = createSavedGate(0, {doorwayId: 'mk-1', gateNumber: 1});
    const madinahGate = createSavedGate(1, {doorwayId: 'md-1', gateNumber: 1});

    expect(addGate([makkahGate], madinahGate)).toHaveLength(2);
  });
});
