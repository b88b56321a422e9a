import type { Phone } from './Phone';

// React reports each commit to its developer tools, if it finds them. Bit 1 marks a fibre that ran.
const SPY = `
    window.rendered = new Set();
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot(_, root) {
            (function visit(fibre) {
                const ran = fibre.alternate && fibre.flags & 1;
                if (ran && typeof fibre.type === 'function') rendered.add(fibre.type.name);
                if (fibre.child === fibre.alternate?.child) return;
                for (let child = fibre.child; child; child = child.sibling) visit(child);
            })(root.current);
        },
    };`;

/** Call before opening the app. The result lists the components that some action renders again. */
export async function spyOnRenders({ page }: Phone) {
    await page.addInitScript(SPY);
    return async (action: () => Promise<unknown>): Promise<string[]> => {
        await page.evaluate('rendered.clear()');
        await action();
        return page.evaluate('[...rendered].sort()');
    };
}

export async function pan(phone: Phone): Promise<void> {
    await phone.map.dragTo(phone.map, {
        sourcePosition: { x: 60, y: 300 },
        targetPosition: { x: 260, y: 380 },
        steps: 20,
    });
    await phone.mapDrawn();
}

export async function nextFixes({ page }: Phone): Promise<void> {
    await page.waitForFunction(
        `hachure.services.store.getState().position.fix?.t > ${Date.now() + 1500}`,
    );
}
