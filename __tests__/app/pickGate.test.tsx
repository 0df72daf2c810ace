import {getDoorway} from '@gate-finder/common/gates';
import {screen} from '@testing-library/react-native';
import {
  emitFix,
  enterText,
  pressControl,
  renderApp,
} from '../support/renderApp';

const SEARCH_LABEL = 'Gate number or name';

async function openPickGate(doorwayId?) {
  const services = await renderApp();
  await pressControl('Pick');
  if (doorwayId) {
    await emitFix(services, getDoorway(doorwayId));
  }
  return services;
}

/** FlashList recycles rows, so their order in the tree is not their order on screen. */
function listRowLabels() {
  const getListIndex = element =>
    element.props.index ?? getListIndex(element.parent);
  return screen
    .getAllByLabelText(/Gates? \d/)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(row => row.props.accessibilityLabel);
}

describe('Pick Gate', () => {
  it('acceptance check 2: orders rows by ascending distance', async () => {
    await openPickGate('mk-80');

    const distancesM = listRowLabels().map(label =>
      Number(label.match(/(\d+) m$/)[1]),
    );

    expect(listRowLabels()[0]).toBe('Gate 80, 0 m');
    expect(distancesM).toEqual([...distancesM].sort((a, b) => a - b));
  });

  it('orders rows by number, under a banner, without a position', async () => {
    await openPickGate();

    const gateNumbers = listRowLabels().map(label =>
      Number(label.match(/\d+/)[0]),
    );

    expect(screen.getByText('Position unknown')).toBeVisible();
    expect(gateNumbers.slice(0, 5)).toEqual([1, 2, 3, 4, 5]);
  });

  it('lists Madinah’s gates from a hotel 2 km from its mosque', async () => {
    const {lat, lng} = getDoorway('md-301');

    await emitFix(await openPickGate(), {lat: lat - 0.02, lng});

    expect(screen.getByRole('radio', {name: 'Madinah'})).toBeChecked();
  });

  it('keeps its order when the position moves by a few metres', async () => {
    const services = await openPickGate('mk-80');

    await emitFix(services, getDoorway('mk-81'));

    expect(listRowLabels()[0]).toMatch(/^Gate 80/);
  });

  it('selects the mosque at the position', async () => {
    await openPickGate('md-7');

    expect(screen.getByRole('radio', {name: 'Madinah'})).toBeChecked();
  });

  it('acceptance check 4: finds one doorway by any number of its group', async () => {
    await openPickGate();

    for (const query of ['81', '٨٢', '۸۳']) {
      await enterText(SEARCH_LABEL, query);
      expect(listRowLabels()).toEqual(['Gates 81, 82, 83']);
    }
  });

  it('saves the typed number of a group', async () => {
    await openPickGate();

    await enterText(SEARCH_LABEL, '82');
    await pressControl('Gates 81, 82, 83');

    expect(
      screen.getByRole('button', {name: /^Gate 82, Your gate/}),
    ).toBeVisible();
  });

  it('ignores a late layout event from a row that the search removed', async () => {
    await openPickGate();
    const {onLayout} = screen.root.find(
      ({type, props}) => type === 'View' && props.index === 5,
    ).props;

    await enterText(SEARCH_LABEL, '79');

    expect(() =>
      onLayout({nativeEvent: {layout: {width: 358, height: 80}}}),
    ).not.toThrow();
  });

  it('says when nothing matches', async () => {
    await openPickGate();

    await enterText(SEARCH_LABEL, 'zzzz');

    expect(screen.getByText('No gate found')).toBeVisible();
  });
});

describe('a gate that the map lacks', () => {
  it('offers the doorway nearest to the position', async () => {
    await openPickGate('mk-62');

    await enterText(SEARCH_LABEL, '50');
    await pressControl(/^Save gate 50/);

    expect(
      screen.getByRole('button', {name: 'It is near Umrah Gate 62'}),
    ).toBeVisible();
  });

  it('ends its guidance without claiming arrival', async () => {
    await openPickGate('mk-45');

    await enterText(SEARCH_LABEL, '50');
    await pressControl(/^Save gate 50/);
    await pressControl(/^It is near/);

    expect(
      screen.getByText('Gate 50 is not on our map. Follow the signs from 45'),
    ).toBeVisible();
    expect(screen.queryByText('You are at your gate')).toBeNull();
  });
});
