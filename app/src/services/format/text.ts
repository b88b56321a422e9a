/** A line of details, leaving out those that do not apply. */
export function dotted(...details: (string | false | null | undefined)[]): string {
    return details.filter(Boolean).join(' · ');
}
