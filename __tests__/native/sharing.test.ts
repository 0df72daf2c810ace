import {Share} from 'react-native';
import {sharing} from '../../src/services/native/sharing';

const share = jest.spyOn(Share, 'share');

it('shares the text as the message', async () => {
  share.mockResolvedValue({action: Share.sharedAction});

  await sharing.shareText('Meet at Gate 79');

  expect(share).toHaveBeenLastCalledWith({message: 'Meet at Gate 79'});
});

it('resolves when the sheet is dismissed', async () => {
  share.mockResolvedValue({action: Share.dismissedAction});

  await expect(sharing.shareText('Meet at Gate 79')).resolves.toBeUndefined();
});
