import {createAppStoreVerifier} from '../src/entitlements/appStoreVerifier';
import {createAppStoreSigner} from './support/appStoreSigner';

let signer;

beforeAll(async () => {
  signer = await createAppStoreSigner();
});

async function getStatus(receipt, root = signer.rootDer) {
  return (await createAppStoreVerifier(root)(receipt)).status;
}

it.each(['rootDer', 'rootPem'])(
  'accepts a chain that was valid at signedDate, given %s',
  async rootFormat => {
    expect(
      await getStatus(await signer.createReceipt(), signer[rootFormat]),
    ).toBe('purchased');
  },
);

it.each([
  [{environment: 'Sandbox'}, 'purchased'],
  [{environment: 'Xcode'}, 'rejected'],
  [{productId: 'com.pilgrimgatefinder.other'}, 'rejected'],
  [{bundleId: 'com.example.other'}, 'rejected'],
  [{revocationDate: Date.parse('2024-05-01')}, 'revoked'],
  [{signedDate: Date.parse('2023-12-31')}, 'unverifiable'],
  [{signedDate: Date.parse('2025-01-01')}, 'unverifiable'],
  [{signedDate: null}, 'unverifiable'],
])('classifies a transaction with %j as %s', async (fields, expectedStatus) => {
  expect(await getStatus(await signer.createReceipt(fields))).toBe(
    expectedStatus,
  );
});

it.each([
  ['a leaf without the App Store extension', {leafOverrides: {oid: null}}],
  [
    'an intermediate without its extension',
    {intermediateOverrides: {oid: null}},
  ],
  ['an intermediate that is not a CA', {intermediateOverrides: {isCa: false}}],
])('does not verify %s', async (_name, options) => {
  const {createReceipt, rootDer} = await createAppStoreSigner(options);
  expect(await getStatus(await createReceipt(), rootDer)).toBe('unverifiable');
});

it.each([1, 2, 3])(
  'does not verify x5c whose first %i certificates come from another root',
  async foreignCount => {
    const otherSigner = await createAppStoreSigner();
    const x5c = [
      ...otherSigner.chain.slice(0, foreignCount),
      ...signer.chain.slice(foreignCount),
    ];
    expect(await getStatus(await otherSigner.createReceipt({}, x5c))).toBe(
      'unverifiable',
    );
  },
);

it('does not verify a genuine chain with a signature from another key', async () => {
  const otherSigner = await createAppStoreSigner();
  expect(
    await getStatus(await otherSigner.createReceipt({}, signer.chain)),
  ).toBe('unverifiable');
});

it('does not verify x5c with two certificates', async () => {
  expect(
    await getStatus(await signer.createReceipt({}, signer.chain.slice(0, 2))),
  ).toBe('unverifiable');
});

it.each(['dev-receipt', 'a.b.c'])('does not verify %j', async receipt => {
  expect(await getStatus(receipt)).toBe('unverifiable');
});
