import type {
  ReceiptVerification,
  ReceiptVerifiers,
} from '../../server/src/entitlements/receiptVerifier';

async function verifyFakeReceipt(
  receipt: string,
): Promise<ReceiptVerification> {
  return receipt.startsWith('dev-')
    ? {status: 'purchased', purchaseId: receipt, signedAt: new Date()}
    : {status: 'rejected'};
}

/** Both accept any receipt that starts with `dev-`. Equal receipts are one purchase. */
export const fakeReceiptVerifiers: ReceiptVerifiers = {
  ios: verifyFakeReceipt,
  android: verifyFakeReceipt,
};
