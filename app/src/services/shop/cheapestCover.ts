/** Routes have a handful at a time. Past this, the dearest are dropped, and the answer may not be exact. */
const PARTIAL_PLANS_MAX = 100;

interface PartialPlan<Item> {
    items: Item[];
    /** Those of its items that could also meet a need that is still to come. */
    reusable: Item[];
    cost: number;
}

/**
 * The cheapest items that meet every need, where a need lists the items that would each meet it.
 * It works along the needs, and of plans that are alike for those to come keeps only the cheapest.
 */
export function cheapestCover<Item extends { id: string }>(
    needs: Item[][],
    costOf: (item: Item) => number,
): Item[] {
    const lastUse = new Map<Item, number>();
    needs.forEach((need, index) => need.forEach((item) => lastUse.set(item, index)));

    let plans: PartialPlan<Item>[] = [{ items: [], reusable: [], cost: 0 }];
    for (const [index, need] of needs.entries()) {
        const extended = plans.flatMap((plan) =>
            need.some((item) => plan.reusable.includes(item))
                ? plan
                : need.map((item) => ({
                      items: [...plan.items, item],
                      reusable: [...plan.reusable, item],
                      cost: plan.cost + costOf(item),
                  })),
        );
        const cheapest = new Map<string, PartialPlan<Item>>();
        for (const plan of extended.sort((a, b) => a.cost - b.cost)) {
            const reusable = plan.reusable.filter((item) => lastUse.get(item)! > index);
            const key = reusable
                .map(({ id }) => id)
                .sort()
                .join();
            if (!cheapest.has(key)) cheapest.set(key, { ...plan, reusable });
        }
        plans = [...cheapest.values()].slice(0, PARTIAL_PLANS_MAX);
    }
    return plans[0]!.items;
}
