// An App Store for tests: a certificate chain shaped like Apple's, and the data that it signs.
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

import { KJUR } from 'jsrsasign';

// Apple's library requires these extensions on the intermediate and the signing certificate.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: { null: '' } };
const SIGNER_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: { null: '' } };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export function createKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function createCertificate({ name, issuer, extensions }) {
  const { publicKey, privateKey } = createKeyPair();
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

export function encodeJson(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function createSigningChain() {
  const root = createCertificate({ name: 'Root', extensions: [AUTHORITY_EXTENSION] });
  const intermediate = createCertificate({
    name: 'Intermediate',
    issuer: root,
    extensions: [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION],
  });
  const signer = createCertificate({ name: 'Signer', issuer: intermediate, extensions: [SIGNER_EXTENSION] });
  const header = { alg: 'ES256', x5c: [signer, intermediate, root].map(({ der }) => der.toString('base64')) };

  function signPayload(payload) {
    const content = `${encodeJson(header)}.${encodeJson({ signedDate: Date.now(), ...payload })}`;
    const signature = sign('sha256', Buffer.from(content), {
      key: signer.privateKey,
      dsaEncoding: 'ieee-p1363',
    });
    return `${content}.${signature.toString('base64url')}`;
  }

  return { rootCertificate: root.der, signPayload };
}
