import { writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { LonLat } from '../src/geometry/frame';
import { boxOf, grown } from '../src/geometry/plane';

type Tags = Record<string, string>;

/** A node if it has one point, and otherwise a way, which may be the one member of relations. */
export interface OsmObject {
    tags: Tags;
    points: LonLat[];
    relations?: Tags[];
}

function message(write: (pbf: PbfWriter) => void): Uint8Array {
    const pbf = new PbfWriter();
    write(pbf);
    return pbf.finish();
}

function fileBlock(type: string, contents: Uint8Array): Buffer {
    const blob = message((pbf) => {
        pbf.writeVarintField(2, contents.length);
        pbf.writeBytesField(3, deflateSync(contents));
    });
    const header = message((pbf) => {
        pbf.writeStringField(1, type);
        pbf.writeVarintField(3, blob.length);
    });
    return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

const deltas = (values: number[]) => values.map((value, index) => value - (values[index - 1] ?? 0));

/** Writes an .osm.pbf file. The field numbers are those of OpenStreetMap's osmformat.proto. */
export function writeOsmExtract(path: string, objects: OsmObject[]): void {
    const strings = [''];
    const indexesOf = (texts: string[]) =>
        texts.map((text) =>
            strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1,
        );
    const tagged = (id: number, tags: Tags, writeMembers: (pbf: PbfWriter) => void) =>
        message((pbf) => {
            pbf.writeVarintField(1, id);
            pbf.writePackedVarint(2, indexesOf(Object.keys(tags)));
            pbf.writePackedVarint(3, indexesOf(Object.values(tags)));
            writeMembers(pbf);
        });

    const points = objects.flatMap((object) => [...new Set(object.points)]);
    const nodeIds = (some: LonLat[]) => deltas(some.map((point) => points.indexOf(point) + 1));
    const tagsAt = (point: LonLat) =>
        objects.find((object) => object.points.length === 1 && object.points[0] === point)?.tags ??
        {};
    const nodes = message((pbf) => {
        pbf.writePackedSVarint(1, nodeIds(points));
        pbf.writePackedSVarint(8, deltas(points.map(([, lat]) => Math.round(lat * 1e7))));
        pbf.writePackedSVarint(9, deltas(points.map(([lon]) => Math.round(lon * 1e7))));
        pbf.writePackedVarint(
            10,
            points.flatMap((point) => [...indexesOf(Object.entries(tagsAt(point)).flat()), 0]),
        );
    });
    const [ways, relations]: [Uint8Array[], Uint8Array[]] = [[], []];
    for (const way of objects.filter((object) => object.points.length > 1)) {
        ways.push(
            tagged(ways.length + 1, way.tags, (pbf) =>
                pbf.writePackedSVarint(8, nodeIds(way.points)),
            ),
        );
        for (const tags of way.relations ?? []) {
            const relation = tagged(relations.length + 1, tags, (pbf) => {
                pbf.writePackedVarint(8, [0]);
                pbf.writePackedSVarint(9, [ways.length]);
                pbf.writePackedVarint(10, [1]);
            });
            relations.push(relation);
        }
    }

    const dataBlock = (field: number, items: Uint8Array[]) => {
        const table = message((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
        const group = message((pbf) => items.forEach((item) => pbf.writeBytesField(field, item)));
        const block = message((pbf) => {
            pbf.writeBytesField(1, table);
            pbf.writeBytesField(2, group);
        });
        return fileBlock('OSMData', block);
    };
    const [west, south, east, north] = grown(boxOf(points), 0.2);
    const bbox = message((pbf) =>
        [west, east, north, south].forEach((deg, index) =>
            pbf.writeSVarintField(index + 1, Math.round(deg * 1e9)),
        ),
    );
    const header = message((pbf) => pbf.writeBytesField(1, bbox));
    const data = [dataBlock(2, [nodes]), dataBlock(3, ways), dataBlock(4, relations)];
    writeFileSync(path, Buffer.concat([fileBlock('OSMHeader', header), ...data]));
}
