import { webcrypto } from 'node:crypto';
import { X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

/** Returns a certificate issued by `issuer`, or a self-signed one, with its keys. */
export async function createCertificate(subject, issuer) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: issuer?.privateKey ?? keys.privateKey,
    },
    webcrypto,
  );
  const chain = [certificate.toString('base64'), ...(issuer?.chain ?? [])];
  return { subject, privateKey: keys.privateKey, chain };
}

/** Signs as the App Store does: ES256, with the certificate chain in the x5c header. */
export function signPayload(payload, { privateKey, chain }) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c: chain }).sign(privateKey);
}
