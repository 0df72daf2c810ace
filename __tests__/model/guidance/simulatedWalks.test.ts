import {measureFormulaAccuracy} from '../../../benchmarks/walks/formulaAccuracy';
import {
  isReachableByTapping,
  listDoorwayPairs,
} from '../../../benchmarks/walks/manualWalk';
import {computeShortestWalks} from '../../../benchmarks/walks/shortestWalks';
import {
  measureWalkOutcomes,
  type WalkOutcomes,
} from '../../../benchmarks/walks/walkOutcomes';

const WALK_COUNT = 200;

const shortestWalks = computeShortestWalks();

describe('ring formula against the shortest walk, over all pairs', () => {
  const accuracy = measureFormulaAccuracy(shortestWalks);

  it('has the right direction for 99 %', () => {
    expect(accuracy.directionRightPct).toBeGreaterThanOrEqual(99);
  });

  it('has a median distance error of 2 % or less', () => {
    expect(accuracy.medianErrorPct).toBeLessThanOrEqual(2);
  });

  it('has a p95 distance error of 10 % or less', () => {
    expect(accuracy.p95ErrorPct).toBeLessThanOrEqual(10);
  });
});

describe('walks with 15 m of noise, independent and drifting pooled', () => {
  const [independent, drifting] = (['independent', 'drifting'] as const).map(
    kind =>
      measureWalkOutcomes(
        shortestWalks,
        {noise: {sigmaM: 15, kind}, isStabilised: true},
        WALK_COUNT / 2,
      ),
  );
  const getPooledPct = (name: keyof WalkOutcomes) =>
    (independent[name] + drifting[name]) / 2;

  it('arrive within 1.2 times the shortest walk plus 30 m for 98 %', () => {
    expect(getPooledPct('arrivedPct')).toBeGreaterThanOrEqual(98);
  });

  it('report arrival from over 60 m away for under 1 %', () => {
    expect(getPooledPct('falseArrivalPct')).toBeLessThan(1);
  });

  it('reverse the arrow for under 5 %', () => {
    expect(getPooledPct('arrowReversalPct')).toBeLessThan(5);
  });
});

describe('walks with location denied', () => {
  it('arrive for every pair of doorways, with no loop', () => {
    const failedRoutes = listDoorwayPairs()
      .filter(
        ({from, to}) =>
          !isReachableByTapping(
            from,
            to,
            offered => offered[offered.length - 1],
          ),
      )
      .map(({from, to}) => `${from.id} to ${to.id}`);
    expect(failedRoutes).toEqual([]);
  });
});
