import {createPlaySigner} from '../../dev/server/createPlaySigner';
import {createPlayVerifier} from '../src/entitlements/playVerifier';

const signer = createPlaySigner();

async function getStatus(receipt) {
  return (await createPlayVerifier(signer.publicKey)(receipt)).status;
}

it.each([
  [{purchaseState: 0}, 'purchased'],
  [{purchaseState: 4}, 'pending'],
  [{purchaseState: 1}, 'unverifiable'],
  [{productId: 'com.pilgrimgatefinder.other'}, 'rejected'],
  [{packageName: 'com.example.other'}, 'rejected'],
])('classifies a purchase with %j as %s', async (fields, expectedStatus) => {
  expect(await getStatus(signer.createReceipt(fields))).toBe(expectedStatus);
});

it('does not verify a signature from another key', async () => {
  expect(await getStatus(createPlaySigner().createReceipt())).toBe(
    'unverifiable',
  );
});

it('does not verify purchase data that changed after signing', async () => {
  const receipt = signer.createReceipt({purchaseToken: 'original'});
  expect(await getStatus(receipt.replace('original', 'modified'))).toBe(
    'unverifiable',
  );
});

it.each(['dev-receipt', '{}', 'null'])('does not verify %j', async receipt => {
  expect(await getStatus(receipt)).toBe('unverifiable');
});
