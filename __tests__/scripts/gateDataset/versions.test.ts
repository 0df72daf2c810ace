import {buildSite, createNode} from './fixtures';

/** Rebuilds once for each `ref` of one node, and returns the last dataset. */
function buildReleases(refs: string[]) {
  return refs.reduce(
    (shipped, ref) =>
      buildSite([createNode(7001, [0, 50], {ref})], {shipped}).dataset,
    buildSite([]).dataset,
  );
}

describe('dataset version', () => {
  it('is the same for the same input', () => {
    expect(buildReleases(['7', '7']).version).toBe(
      buildReleases(['7']).version,
    );
  });

  it('changes with the content', () => {
    expect(buildReleases(['8']).version).not.toBe(buildReleases(['7']).version);
  });
});

describe('shipped doorway ids', () => {
  it('resolve after the doorway gains a lower gate number', () => {
    expect(buildReleases(['7', '6;7']).doorwayAliases).toEqual({
      'md-7': 'md-6',
    });
  });

  it('resolve after the doorway is renumbered twice', () => {
    expect(buildReleases(['7', '8', '9']).doorwayAliases).toEqual({
      'md-7': 'md-9',
      'md-8': 'md-9',
    });
  });

  it('lose their alias when they return to the map', () => {
    expect(buildReleases(['7', '8', '7']).doorwayAliases).toEqual({
      'md-8': 'md-7',
    });
  });
});
