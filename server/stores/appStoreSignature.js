import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';

const readCertificates = (jws) =>
  decodeProtectedHeader(jws).x5c.map((der) => new X509Certificate(Buffer.from(der, 'base64')));

/**
 * Returns whether the App Store signed `jws`. Transaction ids can be guessed, so only the signature
 * proves that the sender holds the purchase.
 *
 * `trustedJws` came from the App Store over TLS. Apple rotates the signing certificate, so the two
 * certificates need only the same subject and issuer.
 */
export async function isSignedByAppStore(jws, trustedJws) {
  const [trustedCertificate, trustedIssuer] = readCertificates(trustedJws);
  try {
    const [certificate] = readCertificates(jws);
    await compactVerify(jws, certificate.publicKey, { algorithms: ['ES256'] });
    return (
      certificate.subject === trustedCertificate.subject &&
      certificate.verify(trustedIssuer.publicKey)
    );
  } catch {
    return false;
  }
}
