/** Passwords and walks cross this connection, so a release has no way to use plain HTTP. */
export function secureAddress(url: string | undefined): string {
    if (url?.startsWith('https://')) return url;
    throw new Error('Set EXPO_PUBLIC_API_URL to the https:// address of the Hachure API.');
}
