import 'reflect-metadata';
import {randomUUID, subtle} from 'node:crypto';
import {APPLICATION_ID, PRO_PRODUCT_ID} from '@gate-finder/common/api';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {SignJWT} from 'jose';

// As in Apple's chain, the authorities use a larger curve than the leaf.
const CA_ALGORITHM = {name: 'ECDSA', namedCurve: 'P-384', hash: 'SHA-384'};
const LEAF_ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256'};
const ASN1_NULL = new Uint8Array([5, 0]);

/** Every certificate is valid in 2024 only, so all have expired by now. */
async function createCertificate({subject, issuer, isCa, oid}) {
  const algorithm = isCa ? CA_ALGORITHM : LEAF_ALGORITHM;
  const keys = await subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2024-01-01'),
    notAfter: new Date('2024-12-31'),
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: CA_ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return {certificate, privateKey: keys.privateKey};
}

/** Signs transactions in the App Store's format with a newly generated chain. */
export async function createAppStoreSigner({
  leafOverrides = {},
  intermediateOverrides = {},
} = {}) {
  const root = await createCertificate({subject: 'CN=Root', isCa: true});
  const intermediate = await createCertificate({
    subject: 'CN=Intermediate',
    issuer: root,
    isCa: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...intermediateOverrides,
  });
  const leaf = await createCertificate({
    subject: 'CN=Leaf',
    issuer: intermediate,
    isCa: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...leafOverrides,
  });
  const chain = [leaf, intermediate, root].map(({certificate}) =>
    certificate.toString('base64'),
  );

  return {
    chain,
    rootDer: Buffer.from(root.certificate.rawData),
    rootPem: Buffer.from(root.certificate.toString('pem')),
    createReceipt: (overrides = {}, x5c = chain) =>
      new SignJWT({
        bundleId: APPLICATION_ID,
        productId: PRO_PRODUCT_ID,
        environment: 'Production',
        originalTransactionId: randomUUID(),
        signedDate: Date.parse('2024-06-01'),
        ...overrides,
      })
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.privateKey),
  };
}
