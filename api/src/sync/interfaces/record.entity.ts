import type {
    NamedRecord,
    Route,
    RoutePoint,
    RouteStop,
    Track,
    TrackPoint,
    Waypoint,
} from '@hachure/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { stopsRule } from './record.dto';

const readAs = <Stored>(from: (stored: Stored) => unknown) => ({
    transformer: { from, to: (value: unknown) => value },
});

const isoText = readAs((time: Date | null) => time?.toISOString() ?? null);

/** Whoever writes by SQL may leave a height out, or add fields of their own. */
const tidyPoints = readAs((points: RoutePoint[]) =>
    points.map(({ lat, lon, ele }) => ({ lat, lon, ele: typeof ele === 'number' ? ele : null })),
);

/** Stops that SQL has left malformed are dropped: the line stands without them. */
const validStops = readAs((stops: unknown) => stopsRule.safeParse(stops).data);
const absentIfNull = readAs((value: unknown) => value ?? undefined);

export abstract class RecordEntity implements NamedRecord {
    @PrimaryColumn('uuid')
    user_id!: string;

    @PrimaryColumn('uuid')
    id!: string;

    @Column('text')
    name!: string;

    @Column('timestamptz', isoText)
    updated_at!: string;

    @Column('boolean')
    deleted!: boolean;

    /** Set by a trigger, whoever writes the row. */
    @Column('timestamptz', isoText)
    version!: string;

    @Column('text', { nullable: true })
    write_id!: string | null;

    @Column('uuid', { nullable: true })
    run_id!: string | null;
}

@Entity('routes')
class RouteEntity extends RecordEntity implements Route {
    @Column('jsonb', tidyPoints)
    points!: RoutePoint[];

    @Column('jsonb', { ...validStops, nullable: true })
    stops?: RouteStop[];

    @Column('float8')
    distance_m!: number;

    @Column('float8', { nullable: true })
    ascent_m!: number | null;

    @Column('boolean', { ...absentIfNull, nullable: true })
    ascent_partial?: boolean;

    @Column('text')
    origin!: Route['origin'];
}

@Entity('tracks')
class TrackEntity extends RecordEntity implements Track {
    @Column('timestamptz', isoText)
    started_at!: string;

    @Column('timestamptz', { ...isoText, nullable: true })
    ended_at!: string | null;

    @Column('float8')
    distance_m!: number;

    @Column('float8')
    moving_s!: number;

    @Column('float8', { nullable: true })
    ascent_m!: number | null;

    @Column('float8')
    max_speed_ms!: number;

    @Column('json')
    segments!: TrackPoint[][];
}

@Entity('waypoints')
class WaypointEntity extends RecordEntity implements Waypoint {
    @Column('float8')
    lat!: number;

    @Column('float8')
    lon!: number;
}

export const ENTITY_OF = { route: RouteEntity, track: TrackEntity, waypoint: WaypointEntity };
