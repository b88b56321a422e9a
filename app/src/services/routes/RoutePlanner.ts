import {
    type LegMode,
    lineOf,
    type PlanStop,
    type Position,
    reversedPlan,
    roundedPosition,
    ROUTE_MAX_POINTS,
} from '@hachure/core';
import { editRedone, editUndone, lineEdited, selectPlan } from '../../reducer/draft.reducer';
import { createMutex } from '../../concurrency/mutex';
import type { Context } from '../Context';
import { UserError } from '../errors';
import { formatWhole } from '../format/quantities';
import type { PlaceNames } from '../places/PlaceNames';
import { PlanEdit } from './PlanEdit';
import type { Terrain } from './Terrain';

/** A stop this near a named place is named after it. */
const NAMING_M = 150;
const DOUBLE_TAP_MS = 500;

/**
 * All that an editor can do to the draft, whatever its layout. Edits wait their turn, since finding
 * a path takes a moment. A stop that is put within `snapM` of a path, or half that of a summit,
 * moves on to it.
 */
export class RoutePlanner {
    private readonly mutex = createMutex();
    private removedAtMs = -Infinity;

    constructor(
        private readonly context: Context,
        private readonly terrain: Terrain,
        private readonly placeNames: PlaceNames,
    ) {}

    add(at: Position, snapM = 0): void {
        const leg = this.legMode;
        this.edit((edit) => this.place(edit, edit.stops.length, { leg }, at, snapM));
    }

    /** Carries on to a stop that the route already has, as to close a loop. */
    revisit(order: number): void {
        const leg = this.legMode;
        this.editStop(order, (edit, stop) =>
            edit.routeLegTo(edit.stops.push({ ...stop, leg }) - 1),
        );
    }

    insertBefore(order: number, at: Position, snapM = 0): void {
        this.editStop(order, (edit, { leg }) => this.place(edit, order, { leg }, at, snapM));
    }

    move(order: number, at: Position, snapM = 0): void {
        this.editStop(order, async (edit, { leg, name, point }) => {
            const isOwnName = name !== (await this.placeNames.nameNear(point, NAMING_M));
            edit.stops.splice(order, 1);
            await this.place(edit, order, { leg, ...(isOwnName && { name }) }, at, snapM);
        });
    }

    remove(order: number): void {
        // The next stop moves up into this place, where the second half of a double tap would land.
        if (performance.now() - this.removedAtMs < DOUBLE_TAP_MS) return;
        this.removedAtMs = performance.now();
        this.editStop(order, (edit, { leg }) => {
            const next = edit.stops[order + 1];
            const joined = next?.leg === 'straight' ? { ...next, leg } : next;
            edit.stops.splice(order, 2, ...(joined ? [joined] : []));
            return edit.routeLegTo(order);
        });
    }

    rename(order: number, name: string | undefined): void {
        this.editStop(order, (edit, stop) => {
            edit.stops[order] = { ...stop, name };
            edit.selected = order;
        });
    }

    /** Changes how the route reaches a stop. */
    setLeg(order: number, leg: LegMode): void {
        this.editStop(order, (edit, stop) => {
            edit.stops[order] = { ...stop, leg };
            return edit.routeLegTo(order);
        });
    }

    reverse(): void {
        this.edit((edit) => {
            edit.stops = reversedPlan(edit.stops);
            return edit.rerouteRidesFrom(1);
        });
    }

    returnSameWay(): void {
        this.edit((edit) => {
            const outCount = edit.stops.length;
            edit.stops.push(...reversedPlan(edit.stops).slice(1));
            return edit.rerouteRidesFrom(outCount);
        });
    }

    undo(): void {
        void this.mutex(async () => this.context.store.dispatch(editUndone()));
    }

    redo(): void {
        void this.mutex(async () => this.context.store.dispatch(editRedone()));
    }

    /** Resolves when every edit asked for so far is done. */
    settled(): Promise<void> {
        return this.mutex(async () => {});
    }

    private get legMode(): LegMode {
        return this.context.store.getState().settings.leg_mode;
    }

    private async place(
        edit: PlanEdit,
        order: number,
        stop: Pick<PlanStop, 'leg' | 'name'>,
        at: Position,
        snapM: number,
    ): Promise<void> {
        const aimedAt = await this.placeNames.nearest(at, stop.leg === 'straight' ? 0 : snapM / 2);
        const point = { ...roundedPosition(aimedAt?.kind === 'summit' ? aimedAt : at), ele: null };
        edit.stops.splice(order, 0, { ...stop, point, via: [] });
        edit.placed = { stop: order, snapM };
        if (edit.stops.length === 1) await edit.snapOnlyStop();
        await edit.routeLegTo(order);
        await edit.routeLegTo(order + 1);
        const placed = edit.stops[order]!;
        const nearby = await this.placeNames.nameNear(placed.point, NAMING_M);
        // Tracing a line past a place would otherwise name every tap after it.
        const isTaken = edit.stops.slice(0, order).findLast(({ name }) => name)?.name === nearby;
        edit.stops[order] = { ...placed, name: placed.name ?? (isTaken ? undefined : nearby) };
    }

    private editStop(order: number, change: (edit: PlanEdit, stop: PlanStop) => unknown): void {
        this.edit((edit) => edit.stops[order] && change(edit, edit.stops[order]));
    }

    private edit(change: (edit: PlanEdit) => unknown): void {
        const { store, reportFailure } = this.context;
        const apply = async () => {
            const before = store.getState();
            const edit = new PlanEdit([...selectPlan(before)], this.terrain.ground);
            await change(edit);
            // The draft may have been discarded, or the account changed, while a path was found.
            if (store.getState().draft.current !== before.draft.current) return;
            const line = lineOf(edit.stops);
            if (!line)
                throw new UserError(
                    'The route is full',
                    `A route holds ${formatWhole(ROUTE_MAX_POINTS)} points at most.`,
                );
            store.dispatch(lineEdited({ line, selected: edit.selected, note: edit.note }));
        };
        reportFailure(this.mutex(apply));
    }
}
