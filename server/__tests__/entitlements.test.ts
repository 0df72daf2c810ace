import {createPlaySigner} from '../../dev/server/createPlaySigner';
import {createAppStoreVerifier} from '../src/entitlements/appStoreVerifier';
import {createPlayVerifier} from '../src/entitlements/playVerifier';
import {expectError, LOST_FIELDS} from './support/apiClient';
import {createAppStoreSigner} from './support/appStoreSigner';
import {setUpTestServer} from './support/testServer';

const playSigner = createPlaySigner();
let appStoreSigner;
let user;

const server = setUpTestServer({
  async getReceiptVerifiers() {
    appStoreSigner = await createAppStoreSigner();
    return {
      ios: createAppStoreVerifier(appStoreSigner.rootDer),
      android: createPlayVerifier(playSigner.publicKey),
    };
  },
});

beforeEach(async () => {
  user = await server.signIn();
});

function verifyPlayPurchase(fields?) {
  return user.verifyReceipt('android', playSigner.createReceipt(fields));
}

/** Every call is about the same purchase. Returns the response body. */
async function verifyAppStorePurchase(account, fields?) {
  const receipt = await appStoreSigner.createReceipt({
    originalTransactionId: '1',
    ...fields,
  });
  return (await account.verifyReceipt('ios', receipt)).body;
}

it('unlocks lost items with a Play receipt', async () => {
  await verifyPlayPurchase().expect(200, {isPro: true});
  await user.post('/lost', LOST_FIELDS).expect(201);
});

it('unlocks lost items with an App Store receipt', async () => {
  expect(await verifyAppStorePurchase(user)).toEqual({isPro: true});
  await user.post('/lost', LOST_FIELDS).expect(201);
});

it('moves a restored purchase to the new account', async () => {
  const newAccount = await server.signIn();
  await verifyAppStorePurchase(user);
  expect(await verifyAppStorePurchase(newAccount)).toEqual({isPro: true});
  expectError(
    await user.post('/lost', LOST_FIELDS),
    403,
    'entitlementRequired',
  );
});

it('answers an unverifiable receipt with an error, not isPro', async () => {
  expectError(
    await user.verifyReceipt('ios', 'dev-1'),
    422,
    'receiptUnverifiable',
  );
});

it('answers a pending purchase with an error, not isPro', async () => {
  expectError(
    await verifyPlayPurchase({purchaseState: 4}),
    409,
    'purchasePending',
  );
});

it("grants nothing for another product's receipt", async () => {
  await verifyPlayPurchase({productId: 'other'}).expect(200, {isPro: false});
});

it("keeps a paid account paid after another product's receipt", async () => {
  await verifyPlayPurchase();
  await verifyPlayPurchase({productId: 'other'}).expect(200, {isPro: true});
});

describe('a refund', () => {
  const REFUND_FIELDS = {
    revocationDate: Date.parse('2024-07-01'),
    signedDate: Date.parse('2024-07-02'),
  };

  it('removes the entitlement', async () => {
    await verifyAppStorePurchase(user);
    expect(await verifyAppStorePurchase(user, REFUND_FIELDS)).toEqual({
      isPro: false,
    });
  });

  it('voids the earlier receipt, even after account deletion', async () => {
    await verifyAppStorePurchase(user, REFUND_FIELDS);
    await user.delete('/users/me').expect(204);
    expect(await verifyAppStorePurchase(await server.signIn())).toEqual({
      isPro: false,
    });
  });

  it('is reversed by a receipt signed later', async () => {
    await verifyAppStorePurchase(user, REFUND_FIELDS);
    expect(
      await verifyAppStorePurchase(user, {
        signedDate: Date.parse('2024-08-01'),
      }),
    ).toEqual({isPro: true});
  });
});
