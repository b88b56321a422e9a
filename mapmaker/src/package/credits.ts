import type { Country } from '@hachure/core';

const VECTOR_CREDIT = '© OpenStreetMap contributors, © OpenMapTiles';
const HILLS_CREDIT = 'Database of British and Irish Hills';
const TERRAIN_CREDITS = {
    GB: 'Contains OS data © Crown copyright and database right',
    FR: 'Heights from NASA SRTM',
};

/** An attribution that credits the vectors and the terrain, after whatever it already says. */
export function withSourceCredits(
    attribution: string,
    country: Country,
    terrainCredit = TERRAIN_CREDITS[country],
    hills?: string,
): string {
    const owed = [VECTOR_CREDIT, terrainCredit, ...(hills ? [HILLS_CREDIT] : [])].filter(
        (credit) => !attribution.includes(credit),
    );
    const sentences = [attribution.replace(/\.$/, ''), ...owed].filter(Boolean);
    return `${sentences.join('. ')}.`;
}
