// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';
import {APPLICATION_ID, PRO_PRODUCT_ID} from '@gate-finder/common/api';
import {BasicConstraintsExtension, X509Certificate} from '@peculiar/x509';
import {decodeProtectedHeader, importX509, jwtVerify} from 'jose';
import {z} from 'zod';
import type {ReceiptVerification, ReceiptVerifier} from './receiptVerifier';

// Apple's root also certifies developers. Only the App Store's own signing
// chain has these extensions.
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

/** App Review buys in the sandbox and calls the production server. */
const ACCEPTED_ENVIRONMENTS = ['Production', 'Sandbox'];

const headerSchema = z.object({x5c: z.array(z.base64()).length(3)});

const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  originalTransactionId: z.string(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

async function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    certificate.verify({publicKey: issuer.publicKey, signatureOnly: true})
  );
}

/** Rejects unless a certificate chain that ends at `root` signed `jws`. */
async function decodeTransaction(
  jws: string,
  root: X509Certificate,
): Promise<Transaction> {
  // The third certificate is the sender's claim of a root, and is ignored.
  const {x5c} = headerSchema.parse(decodeProtectedHeader(jws));
  const leaf = new X509Certificate(x5c[0]);
  const intermediate = new X509Certificate(x5c[1]);

  const leafKey = await importX509(leaf.toString('pem'), 'ES256');
  const {payload} = await jwtVerify(jws, leafKey, {algorithms: ['ES256']});
  const transaction = transactionSchema.parse(payload);

  const signedAt = new Date(transaction.signedDate);
  const isChainValid =
    [leaf, intermediate, root].every(
      ({notBefore, notAfter}) => notBefore <= signedAt && signedAt <= notAfter,
    ) &&
    leaf.getExtension(LEAF_EXTENSION_OID) !== null &&
    intermediate.getExtension(INTERMEDIATE_EXTENSION_OID) !== null &&
    (await isIssuedBy(leaf, intermediate)) &&
    (await isIssuedBy(intermediate, root));
  if (!isChainValid) {
    throw new Error('x5c is not an App Store chain of the configured root');
  }
  return transaction;
}

function classifyTransaction(transaction: Transaction): ReceiptVerification {
  const {bundleId, productId, environment, revocationDate} = transaction;
  if (
    bundleId !== APPLICATION_ID ||
    productId !== PRO_PRODUCT_ID ||
    !ACCEPTED_ENVIRONMENTS.includes(environment)
  ) {
    return {status: 'rejected'};
  }
  const purchaseId = `${environment}:${transaction.originalTransactionId}`;
  if (revocationDate !== undefined) {
    return {status: 'revoked', purchaseId, revokedAt: new Date(revocationDate)};
  }
  return {
    status: 'purchased',
    purchaseId,
    signedAt: new Date(transaction.signedDate),
  };
}

/** `rootCertificate` is Apple Root CA - G3, as DER or PEM. */
export function createAppStoreVerifier(
  rootCertificate: Buffer,
): ReceiptVerifier {
  const root = new X509Certificate(new Uint8Array(rootCertificate));
  return receipt =>
    decodeTransaction(receipt, root).then(classifyTransaction, () => ({
      status: 'unverifiable',
    }));
}
