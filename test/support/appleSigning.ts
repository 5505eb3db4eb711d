import { generateKeyPairSync, sign } from 'node:crypto';
import { KJUR } from 'jsrsasign';

/** Apple's library requires these marker extensions on the intermediate and leaf certificates. */
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_CONSTRAINT = { extname: 'basicConstraints', cA: true };

function generateIdentity(commonName: string) {
  const keys = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return { name: { str: `/CN=${commonName}` }, ...keys };
}

type Identity = ReturnType<typeof generateIdentity>;

function issueCertificate(subject: Identity, issuer: Identity, extensions: { extname: string }[]): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: issuer.name,
    subject: subject.name,
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}

/** Generates a certificate chain shaped like Apple's, and signs payloads as the App Store does. */
export function createAppleSigner() {
  const root = generateIdentity('Test root');
  const intermediate = generateIdentity('Test intermediate');
  const leaf = generateIdentity('Test leaf');
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_CONSTRAINT]);
  const chain = [
    issueCertificate(leaf, intermediate, [LEAF_MARKER]),
    issueCertificate(intermediate, root, [AUTHORITY_CONSTRAINT, INTERMEDIATE_MARKER]),
    rootCertificate,
  ];
  const header = { alg: 'ES256', x5c: chain.map((certificate) => certificate.toString('base64')) };

  // Signed by node:crypto, because each jsrsasign signature takes about a second under Jest.
  function signPayload(payload: object): string {
    const content = [header, payload]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    const signature = sign('sha256', Buffer.from(content), {
      key: leaf.privateKey,
      dsaEncoding: 'ieee-p1363',
    });
    return `${content}.${signature.toString('base64url')}`;
  }

  return { rootCertificate, signPayload };
}
