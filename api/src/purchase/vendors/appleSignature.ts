// The certificate parser will not load without it.
import 'reflect-metadata';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { X509Certificate } from 'node:crypto';
import { refuseReceipt } from './refusals';

// Apple's root also signs every developer's certificate. Only the App Store's have these extensions.
const APP_STORE_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const APP_STORE_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

function issuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
    return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
    return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function validAt({ validFrom, validTo }: X509Certificate, atMs: number): boolean {
    return Date.parse(validFrom) <= atMs && atMs <= Date.parse(validTo);
}

async function isGenuine(jws: string, rootFingerprint: string): Promise<boolean> {
    const { x5c = [] } = decodeProtectedHeader(jws);
    if (x5c.length !== 3) return false;
    const chain = x5c.map((der) => new X509Certificate(Buffer.from(der, 'base64')));
    const [signer, authority, root] = chain as [X509Certificate, X509Certificate, X509Certificate];
    await compactVerify(jws, signer.publicKey, { algorithms: ['ES256'] });
    // A receipt outlives its signer's certificate, so that is judged as at the signing.
    const signedMs = Number(decodeJwt(jws).signedDate);
    return (
        root.fingerprint256 === rootFingerprint &&
        issuedBy(authority, root) &&
        issuedBy(signer, authority) &&
        hasExtension(authority, APP_STORE_AUTHORITY_OID) &&
        hasExtension(signer, APP_STORE_SIGNER_OID) &&
        chain.every((certificate) => validAt(certificate, signedMs))
    );
}

/** The payload of something that the App Store signed. Anything else is refused. */
export async function verifyAppleJws(jws: string, rootFingerprint: string): Promise<unknown> {
    if (await isGenuine(jws, rootFingerprint).catch(() => false)) return decodeJwt(jws);
    throw refuseReceipt('forged');
}
