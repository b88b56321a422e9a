/** For matching: no case, accents or punctuation. */
export function foldText(text: string): string {
    return text
        .normalize('NFD')
        .toLowerCase()
        .replace(/[\u0300-\u036f'’]/g, '')
        .replace(/[-.,()/\t\u00a0]/g, ' ');
}

/** A line of details, leaving out those that do not apply. */
export function dotted(...details: (string | false | null | undefined)[]): string {
    return details.filter(Boolean).join(' · ');
}
