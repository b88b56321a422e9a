import type { OperatorContext } from './context';
import { describeProducts } from './describe';

async function entitlementKeyOf(operator: OperatorContext, email: string, id: string) {
    return {
        user_id: await operator.userIdOf(email),
        product_id: (await operator.catalogue.findProduct(id)).id,
    };
}

export async function describeOwned(operator: OperatorContext, email: string): Promise<string[]> {
    const { collections, entitlements } = await operator.entitlements.list(
        await operator.userIdOf(email),
    );
    const owned = [...collections, ...entitlements];
    const lines = await describeProducts(
        operator,
        owned.map(({ product }) => product),
    );
    return lines.map((line, index) => (owned[index]!.test ? `${line} (test purchase)` : line));
}

export async function* grant(operator: OperatorContext, email: string, id: string) {
    await operator.ledger.grant(await entitlementKeyOf(operator, email, id));
    yield `${email} owns ${id}.`;
}

export async function* revoke(operator: OperatorContext, email: string, id: string) {
    const key = await entitlementKeyOf(operator, email, id);
    const wasHeld = await operator.ledger.revoke(key);
    const through = (await operator.entitlements.list(key.user_id)).collections
        .filter(({ product }) => product.sheet_ids.includes(id))
        .map(({ product_id }) => product_id);
    if (through.length > 0) yield `${email} still owns ${id}, through ${through.join(', ')}.`;
    else yield wasHeld ? `${email} no longer owns ${id}.` : `${email} did not own ${id}.`;
}

export async function* addTester(operator: OperatorContext, email: string) {
    await operator.ledger.setTester(await operator.userIdOf(email), true);
    yield `${email} can make test purchases.`;
}

export async function* removeTester(operator: OperatorContext, email: string) {
    await operator.ledger.setTester(await operator.userIdOf(email), false);
    yield `${email} cannot make test purchases, and has lost any that it made.`;
}

export async function* listTesters(operator: OperatorContext) {
    const emails = (await operator.ledger.testers()).map(({ email }) => email);
    yield emails.sort().join('\n') || 'No testers.';
}
