import {getDoorway} from '@gate-finder/common/gates';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {countRequests, listServerItems} from '../support/itemPhone';
import {
  advanceTimers,
  emitFix,
  enterText,
  pressControl,
} from '../support/renderApp';
import {
  createFoundServices,
  fillFoundForm,
  listCardLabels,
  postFoundItem,
  renderFeed,
  restartOnFeed,
  setOnline,
} from '../support/renderFound';

let services, server;

async function launchFeed(storedValues = {}) {
  services = await renderFeed(createFoundServices(storedValues));
  server = services.httpTransport;
}

describe('a first post', () => {
  beforeEach(async () => {
    await launchFeed({termsAcceptedAt: null});
    await pressControl('Report found item');
  });

  it('takes 6 taps after the photo with no position and another mosque', async () => {
    await pressControl('Accept and continue');
    await pressControl('Take photo');

    await pressControl('Choose a gate');
    await pressControl('Madinah', 'radio');
    await pressControl(/Gate 2$/);
    await pressControl('Bag', 'radio');
    await pressControl('Blue', 'radio');
    await pressControl('Post');

    expect(listServerItems(server)).toMatchObject([{doorwayId: 'md-2'}]);
  });

  it('returns to the feed when the terms are declined', async () => {
    await pressControl('Cancel');

    expect(screen.getByText('Found items')).toBeVisible();
  });

  it('is the only one that asks for the terms', async () => {
    await pressControl('Accept and continue');
    await restartOnFeed(services);

    await pressControl('Report found item');

    expect(screen.queryByText('Before your first post')).toBeNull();
  });
});

describe('the photo check', () => {
  beforeEach(() => launchFeed());

  it('acceptance check 7: blocks a photo that shows a face', async () => {
    services.faceDetector.setFaceCount(1);

    await postFoundItem(services);

    expect(
      screen.getByRole('alert', {name: 'Photos must show objects only'}),
    ).toBeVisible();
    expect(countRequests(server, 'POST /photos')).toBe(0);
  });

  it.each(['faceDetector', 'photoResizer'])(
    'blocks posting when the %s fails',
    async serviceName => {
      services[serviceName].setFailing(true);

      await postFoundItem(services);

      expect(
        screen.getByRole('alert', {name: /could not be checked/}),
      ).toBeVisible();
      expect(countRequests(server, 'POST /photos')).toBe(0);
    },
  );

  it('blocks an edit whose new photo shows a face', async () => {
    await postFoundItem(services);
    await pressControl(/^Bag · Blue/);
    await pressControl('Edit');
    services.faceDetector.setFaceCount(1);

    await pressControl('Choose photo');
    await pressControl('Red', 'radio');
    await pressControl('Save');

    expect(countRequests(server, 'PATCH /found/:id')).toBe(0);
  });

  it('keeps no file of a blocked photo', async () => {
    services.faceDetector.setFaceCount(1);

    await fillFoundForm(services);

    expect(await services.photoFiles.listPhotos()).toEqual([]);
    expect(services.photoFiles.getTemporaryUris()).toEqual([]);
  });
});

describe('the form', () => {
  beforeEach(() => launchFeed());

  it.each([
    ['outside the mosques', {lat: 21.5, lng: 39.2}, 8],
    ['worse than 150 m', getDoorway('mk-84'), 200],
  ])(
    'preselects no gate for a fix %s',
    async (_name, coordinates, accuracyM) => {
      await pressControl('Report found item');

      await emitFix(services, coordinates, accuracyM);

      expect(screen.getByRole('button', {name: 'Choose a gate'})).toBeVisible();
    },
  );

  it('keeps a chosen gate when the position changes', async () => {
    await fillFoundForm(services);
    await pressControl('Gate 84');
    await pressControl(/^Gate 85/);

    await emitFix(services, getDoorway('mk-25'));

    expect(screen.getByRole('button', {name: 'Gate 85'})).toBeVisible();
  });

  it('refuses a phone number in Arabic-Indic digits, with the reason', async () => {
    await pressControl('Report found item');

    await enterText('Note (optional)', '٠٥٠١٢٣٤٥٦٧');

    expect(screen.getByText(/^Remove the phone number/)).toBeVisible();
  });

  it('leaves scrolling to the form, which lifts the note above the keyboard', async () => {
    await pressControl('Report found item');

    expect(screen.getByLabelText('Note (optional)')).toHaveProp(
      'scrollEnabled',
      false,
    );
  });

  it('keeps its photo when a second pick is cancelled', async () => {
    await fillFoundForm(services);
    services.photoPicker.setOutcome('cancelled');

    await pressControl('Choose photo');
    await pressControl('Post');

    expect(listServerItems(server)).toHaveLength(1);
  });

  it('asks before discarding a typed note', async () => {
    await pressControl('Report found item');
    await enterText('Note (optional)', 'Beside rack 12');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes without a question when only the gate was preselected', async () => {
    await pressControl('Report found item');
    await emitFix(services, getDoorway('mk-84'));

    await pressControl('Back');

    expect(screen.getByText('Found items')).toBeVisible();
  });

  it('deletes the photo of a discarded form', async () => {
    await fillFoundForm(services);

    await pressControl('Back');
    await pressControl('Discard');

    expect(await services.photoFiles.listPhotos()).toEqual([]);
  });

  it('keeps its input after a failed write, for a second attempt', async () => {
    await fillFoundForm(services);
    await enterText('Note (optional)', 'Beside rack 12');
    services.storage.setWriteFailing(true);
    await pressControl('Post');
    expect(screen.getByText(/^That was not saved/)).toBeOnTheScreen();

    services.storage.setWriteFailing(false);
    await pressControl('Post');

    expect(listServerItems(server)).toMatchObject([{note: 'Beside rack 12'}]);
  });

  it('posts once for a double tap', async () => {
    await fillFoundForm(services);
    const button = screen.getByRole('button', {name: 'Post'});

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTimers();

    expect(listServerItems(server)).toHaveLength(1);
  });

  it('shows the new post although the feed was on another mosque', async () => {
    await pressControl('Madinah', 'radio');

    await postFoundItem(services);

    expect(listCardLabels()).toEqual(['Bag · Blue, Gate 84 · just now']);
  });

  it('acceptance check 9: queues a post offline and publishes it after reconnecting', async () => {
    await setOnline(services, false);
    await postFoundItem(services);
    await restartOnFeed(services);
    expect(listCardLabels()).toEqual([
      'Bag · Blue, Gate 84 · just now, Queued',
    ]);

    await setOnline(services, true);

    expect(listCardLabels()).toEqual(['Bag · Blue, Gate 84 · just now']);
    expect(listServerItems(server)).toHaveLength(1);
  });
});
