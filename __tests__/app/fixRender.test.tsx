import {getDoorway} from '@gate-finder/common/gates';
import {screen} from '@testing-library/react-native';
import {createFixRenderProbe} from '../support/createFixRenderProbe';

describe('a position fix', () => {
  it('shows its guidance in one commit', async () => {
    const measureFix = await createFixRenderProbe();

    const {commitCount} = await measureFix(getDoorway('mk-3'));

    expect(screen.getByText('272 m')).toBeVisible();
    expect(commitCount).toBe(1);
  });

  it('re-renders only the guidance card', async () => {
    const measureFix = await createFixRenderProbe();

    const {insideCardCount, outsideCardCount} = await measureFix(
      getDoorway('mk-3'),
    );

    expect(insideCardCount).toBeGreaterThan(0);
    expect(outsideCardCount).toBe(0);
  });
});
