import {getDoorway} from '@gate-finder/common/gates';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {listYogaDifferences} from '../support/listYogaDifferences';
import {emitFix, pressControl, renderApp} from '../support/renderApp';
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
