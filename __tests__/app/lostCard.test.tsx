import {screen} from '@testing-library/react-native';
import {renderProApp} from '../support/paidTier';
import {createSavedGate, enterText, pressControl} from '../support/renderApp';

async function openLostCard(storedValues = {}) {
  const services = await renderProApp(storedValues);
  await pressControl('Lost Card');
  return services;
}

async function enterDetail(label, text) {
  const services = await openLostCard();
  await pressControl('Add group leader and hotel');
  await enterText(label, text);
  return services;
}

describe('the Lost Card', () => {
  it('acceptance check 10: shows all five languages and the saved gate', async () => {
    await openLostCard();

    for (const expectedText of [
      'ضللتُ الطريق. من فضلك خذني إلى هذا الباب.',
      'I am lost. Please take me to this gate.',
      'مجھے راستہ نہیں مل رہا۔ براہِ کرم مجھے اس دروازے تک لے چلیں۔',
      'Saya tersesat. Tolong antar saya ke pintu ini.',
      'Kayboldum. Lütfen beni bu kapıya götürün.',
      '79',
      'باب الملك فهد',
      'King Fahd Gate',
    ]) {
      expect(screen.getByText(expectedText)).toBeVisible();
    }
  });

  it('shows the number group of a shared doorway', async () => {
    await openLostCard({
      savedGates: [createSavedGate('md-7', {gateNumber: 8})],
    });

    expect(screen.getByText('Gates 7, 8, 9 · Prophet’s Mosque')).toBeVisible();
  });

  it('names an unmapped gate by its own number', async () => {
    await openLostCard({
      savedGates: [createSavedGate('mk-79', {gateNumber: 50})],
    });

    expect(screen.getByText('Gate 50')).toBeVisible();
    expect(screen.getByText('Near Gate 79 · Grand Mosque')).toBeVisible();
    expect(screen.queryByText(/King Fahd/)).toBeNull();
  });

  it('asks for help, and names no gate, when none is saved', async () => {
    await openLostCard({savedGates: []});

    expect(screen.getByText('I am lost. Please help me.')).toBeVisible();
  });

  it('keeps the screen awake until it closes', async () => {
    const {wakeLock} = await openLostCard();
    expect(wakeLock.getActiveLockCount()).toBe(1);

    await pressControl('Close');

    expect(wakeLock.getActiveLockCount()).toBe(0);
  });

  it('says why a number with no country code cannot be called', async () => {
    await openLostCard({
      lostCard: {leaderContact: 'Budi 0812 3456 7890', hotel: ''},
    });

    expect(screen.getByText(/^No full phone number to call/)).toBeVisible();
  });
});

describe('the Lost Card’s form', () => {
  it('dials a contact that was typed with a name and Arabic digits', async () => {
    const {links} = await enterDetail('Group leader', 'أبو أحمد ٠٥٠ ١٢٣ ٤٥٦٧');
    await pressControl('Save');

    await pressControl(/^Call the group leader/);

    expect(links.getOpenedUrls()).toEqual(['tel:+966501234567']);
  });

  it('refuses text over the limit', async () => {
    await enterDetail('Hotel', 'x'.repeat(101));

    await pressControl('Save');

    expect(screen.getByText(/Use 100 characters or fewer/)).toBeVisible();
  });

  it('keeps the text after a failed write', async () => {
    const {storage} = await enterDetail('Hotel', 'Dar Al Eiman');
    storage.setWriteFailing(true);

    await pressControl('Save');

    expect(screen.getByText(/^That was not saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Dar Al Eiman')).toBeVisible();
  });

  it('asks before it discards unsaved text', async () => {
    await enterDetail('Hotel', 'Dar Al Eiman');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
