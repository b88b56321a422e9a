import { placeOf, type SheetManifest } from '@hachure/core';
import { type Entry, placeEntries } from '../interfaces/entry';

export function landmarkSource({ id }: SheetManifest): string {
    return `map ${id}`;
}

export function landmarksOf(sheet: SheetManifest): Entry[] {
    return sheet.landmarks.flatMap((each) => placeEntries(landmarkSource(sheet), placeOf(each)));
}
