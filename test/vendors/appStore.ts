// The certificate library will not load without it.
import 'reflect-metadata';
import type { Receipt } from '@hachure/core';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { KeyObject, randomInt, sign, X509Certificate } from 'node:crypto';

const BUNDLE_ID = 'app.hachure.dev';

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

/** A throwaway chain shaped like the App Store's. It is plain JSON, so it can be kept in a file. */
export interface Chain {
    /** Base64 DER: the signer, its authority, the root. */
    x5c: string[];
    signerKeyPem: string;
}

/** Each is as Apple's unless given. */
export interface ChainRecipe {
    signerOid?: string;
    authorityOid?: string;
    authorityIsCa?: boolean;
    signerExpires?: Date;
}

interface Holder {
    name: string;
    keys: CryptoKeyPair;
}

async function newHolder(name: string): Promise<Holder> {
    return {
        name: `CN=${name}`,
        keys: await crypto.subtle.generateKey(ECDSA, true, ['sign', 'verify']),
    };
}

async function certify(
    subject: Holder,
    issuer: Holder,
    {
        isCa,
        oid,
        expires = new Date('2049-01-01'),
    }: { isCa: boolean; oid?: string; expires?: Date },
): Promise<string> {
    const marks = oid ? [new Extension(oid, false, DER_NULL)] : [];
    const certificate = await X509CertificateGenerator.create(
        {
            subject: subject.name,
            publicKey: subject.keys.publicKey,
            issuer: issuer.name,
            signingKey: issuer.keys.privateKey,
            signingAlgorithm: ECDSA,
            notBefore: new Date('2020-01-01'),
            notAfter: expires,
            extensions: [new BasicConstraintsExtension(isCa), ...marks],
        },
        crypto,
    );
    return certificate.toString('base64');
}

/** Makes a root, and gives a function that issues chains under it. */
export async function createRoot(): Promise<(recipe?: ChainRecipe) => Promise<Chain>> {
    const root = await newHolder('Throwaway Root');
    const rootCertificate = await certify(root, root, { isCa: true });
    return async ({
        signerOid = '1.2.840.113635.100.6.11.1',
        authorityOid = '1.2.840.113635.100.6.2.1',
        authorityIsCa = true,
        signerExpires,
    } = {}) => {
        const authority = await newHolder('Throwaway Authority');
        const signer = await newHolder('Throwaway Store');
        const signerKey = KeyObject.from(signer.keys.privateKey);
        return {
            x5c: [
                await certify(signer, authority, {
                    isCa: false,
                    oid: signerOid,
                    expires: signerExpires,
                }),
                await certify(authority, root, { isCa: authorityIsCa, oid: authorityOid }),
                rootCertificate,
            ],
            signerKeyPem: signerKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
        };
    };
}

/** Signs transactions and notifications as the App Store would, for the real verifier to check. */
export class LocalAppStore {
    constructor(private readonly chain: Chain) {}

    /** What a server must be told, to trust this vendor. */
    get settings() {
        const root = new X509Certificate(Buffer.from(this.chain.x5c.at(-1)!, 'base64'));
        return { bundleId: BUNDLE_ID, rootFingerprint: root.fingerprint256 };
    }

    /** A new transaction, with any of its claims replaced. */
    sell(productId: string, claims: object = {}): Receipt {
        const transactionId = String(randomInt(2 ** 47));
        const proof = this.sign({
            transactionId,
            originalTransactionId: transactionId,
            bundleId: BUNDLE_ID,
            productId,
            type: 'Non-Consumable',
            environment: 'Production',
            purchaseDate: Date.now(),
            ...claims,
        });
        return { store: 'apple', product_id: productId, proof };
    }

    notify(notificationType: string, { proof }: Receipt): { signedPayload: string } {
        const data = { bundleId: BUNDLE_ID, signedTransactionInfo: proof };
        return { signedPayload: this.sign({ notificationType, version: '2.0', data }) };
    }

    // By hand, so that the verifier's library is not also the only witness to the format.
    private sign(claims: object): string {
        const { x5c, signerKeyPem: key } = this.chain;
        const signed = [
            { alg: 'ES256', x5c },
            { signedDate: Date.now(), ...claims },
        ]
            .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
            .join('.');
        const signature = sign('sha256', Buffer.from(signed), { key, dsaEncoding: 'ieee-p1363' });
        return `${signed}.${signature.toString('base64url')}`;
    }
}
