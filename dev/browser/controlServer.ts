import axios from 'axios';

export interface Setup {
    api_url: string;
    logins: { email: string; password: string; note: string }[];
    samples: { id: string; name: string }[];
}

/** The dev server's side door. Browser tests each have their own, and name it in the address. */
export const controlServer = axios.create({
    baseURL:
        new URLSearchParams(location.search).get('control') ?? process.env.EXPO_PUBLIC_DESK_URL,
});
