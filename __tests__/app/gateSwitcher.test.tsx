import {screen} from '@testing-library/react-native';
import {renderProApp} from '../support/paidTier';
import {createSavedGate, enterText, pressControl} from '../support/renderApp';

const TEN_GATE_NUMBERS = [79, 84, 85, 86, 87, 88, 89, 90, 91, 92];

/** The first of `gateNumbers` is active. */
async function openSwitcher(gateNumbers) {
  const services = await renderProApp({
    savedGates: gateNumbers.map((gateNumber, index) =>
      createSavedGate(`mk-${gateNumber}`, {active: index === 0}),
    ),
  });
  await pressControl('Switch gate');
  return services;
}

async function addGate80() {
  await pressControl('Add a gate');
  await pressControl('Pick from list');
  await enterText('Gate number or name', '80');
  await pressControl(/^Gate 80/);
}

function listStoredGateNumbers({storage}) {
  return JSON.parse(storage.getEntries().savedGates).value.map(
    ({gateNumber}) => gateNumber,
  );
}

describe('a Pro user’s saved gates', () => {
  it('guides to the gate chosen in the switcher', async () => {
    await openSwitcher([79, 84]);

    await pressControl(/^Gate 84/);

    expect(screen.getByLabelText(/^Gate 84, Your gate/)).toBeVisible();
  });

  it('activates another gate when the active one is deleted', async () => {
    await openSwitcher([79, 84]);

    await pressControl('Delete King Fahd Gate 79');
    await pressControl('Delete');

    expect(
      screen.getByLabelText('Gate 84, Grand Mosque, Active'),
    ).toBeVisible();
  });

  it('adds a tenth gate with no question', async () => {
    const services = await openSwitcher(TEN_GATE_NUMBERS.slice(0, 9));

    await addGate80();

    expect(listStoredGateNumbers(services)).toHaveLength(10);
  });

  it('asks which gate an eleventh replaces', async () => {
    const services = await openSwitcher(TEN_GATE_NUMBERS);
    await addGate80();
    expect(screen.getByText('Which gate should it replace?')).toBeOnTheScreen();

    await pressControl(/^Gate 85/);

    expect(listStoredGateNumbers(services)).toEqual([
      80, 79, 84, 86, 87, 88, 89, 90, 91, 92,
    ]);
  });
});
