import {getDoorway} from '@gate-finder/common/gates';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {PRO_ENTITLEMENT} from '../support/itemPhone';
import {listYogaDifferences} from '../support/listYogaDifferences';
import {pressSettingsRow, renderProApp} from '../support/paidTier';
import {emitFix, pressControl, renderApp} from '../support/renderApp';
import {
  createFoundServices,
  fillFoundForm,
  postFoundItem,
  postLostItem,
  renderFeed,
} from '../support/renderFound';
import {renderGuidance} from '../support/renderGuidance';

// On a phone, unlike in CSS, a child with flexGrow inflates a content-sized
// parent to all of the available space.
describe('a phone’s layout', () => {
  it('matches the preview on Welcome', async () => {
    await renderApp(createFakeServices());

    expect(listYogaDifferences()).toEqual([]);
  });

  it('matches the preview on Home with no gate', async () => {
    await renderApp();

    expect(listYogaDifferences()).toEqual([]);
  });

  it('matches the preview on Home with a route', async () => {
    await emitFix(await renderGuidance(), getDoorway('mk-3'));

    expect(listYogaDifferences()).toEqual([]);
  });

  it.each(['Found', 'Calendar', 'Settings'])(
    'matches the preview on the %s tab',
    async tabName => {
      await renderApp();

      await pressControl(tabName, 'tab');

      expect(listYogaDifferences()).toEqual([]);
    },
  );

  it.each([
    [['Help']],
    [['Lost Card']],
    [['Lost Card', 'Buy Pro']],
    [['I am at…']],
    [['Save gate']],
    [[/Gate details$/, 'Share this gate']],
  ])('matches the preview after pressing %s', async buttonNames => {
    await renderGuidance();

    for (const buttonName of buttonNames) {
      await pressControl(buttonName);
    }

    expect(listYogaDifferences()).toEqual([]);
  });

  it('matches the preview on a scan’s result', async () => {
    const services = await renderGuidance();
    services.textRecognizer.setLines([{text: 'Umrah Gate 62', heightPx: 80}]);
    await pressControl('Save gate');

    await pressControl('Read the sign');

    expect(listYogaDifferences()).toEqual([]);
  });

  it('matches the preview in a dialog', async () => {
    await renderGuidance();
    await pressControl(/Gate details$/);

    await pressControl('Delete this gate');

    expect(listYogaDifferences()).toEqual([]);
  });
});

describe('a phone’s layout of Pro screens', () => {
  it('matches the preview on the Lost Card', async () => {
    await renderProApp({
      lostCard: {leaderContact: 'Ahmad +966500000000', hotel: 'Al Noor'},
    });

    await pressControl('Lost Card');

    expect(listYogaDifferences()).toEqual([]);
  });

  it.each([
    ['Lost Card', []],
    ['Lost Card', ['Edit group leader and hotel']],
    ['Reminders', ['Add reminder']],
    ['Reminders', ['Add reminder', 'In 1 hour', 'Save']],
    ['Saved gates', []],
  ])(
    'matches the preview on %s after pressing %j',
    async (rowName, buttonNames) => {
      await renderProApp();
      await pressSettingsRow(rowName);

      for (const buttonName of buttonNames) {
        await pressControl(buttonName);
      }

      expect(listYogaDifferences()).toEqual([]);
    },
  );
});

describe('a phone’s layout of posts', () => {
  let services;

  beforeEach(async () => {
    services = createFoundServices({entitlement: PRO_ENTITLEMENT});
    services.httpTransport.addFoundItem();
    await renderFeed(services);
  });

  it('matches the preview on the found form', async () => {
    await fillFoundForm(services);

    expect(listYogaDifferences()).toEqual([]);
  });

  it('matches the preview on the lost form', async () => {
    await pressControl('I lost something');

    expect(listYogaDifferences()).toEqual([]);
  });

  it('matches the preview on an item’s page', async () => {
    await pressControl(/^Shoes · Black/);

    expect(listYogaDifferences()).toEqual([]);
  });

  it('matches the preview on My posts', async () => {
    await postFoundItem(services);
    await postLostItem();

    await pressControl('My posts');

    expect(listYogaDifferences()).toEqual([]);
  });
});
