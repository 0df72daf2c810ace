import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {advanceTimers, pressControl} from '../support/renderApp';
import {renderGuidance} from '../support/renderGuidance';

async function openDialog() {
  const services = await renderGuidance();
  await pressControl(/Gate details$/);
  await pressControl('Delete this gate');
  return services;
}

describe('a dialog', () => {
  it('hides the screen behind it from screen readers until it closes', async () => {
    await openDialog();
    expect(screen.queryByLabelText('Share this gate')).toBeNull();

    await pressControl('Cancel');

    expect(screen.getByLabelText('Share this gate')).toBeVisible();
  });

  it('announces its title', async () => {
    const {screenReader} = await openDialog();

    expect(screenReader.getAnnouncements()).toEqual([
      'Delete King Fahd Gate 79?',
    ]);
  });

  it('limits its height in dp, since iOS misreads a percentage', async () => {
    await openDialog();

    const {style} = screen.getByTestId('modal-surface').props;

    expect(StyleSheet.flatten(style).maxHeight).toEqual(expect.any(Number));
  });

  it('blocks touches only for the length of a double tap', async () => {
    const queryGuard = () =>
      screen.queryByTestId('double-tap-guard', {includeHiddenElements: true});
    await openDialog();
    expect(queryGuard()).not.toBeNull();

    await advanceTimers(400);

    expect(queryGuard()).toBeNull();
  });
});
