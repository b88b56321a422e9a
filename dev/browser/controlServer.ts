import axios from 'axios';

export interface Setup {
    api_url: string;
    logins: { email: string; password: string; note: string }[];
    samples: { id: string; name: string }[];
}

/** A client of the control server. Each browser test has its own, named by `?control=`. */
export const controlServer = axios.create({
    baseURL:
        new URLSearchParams(location.search).get('control') ?? process.env.EXPO_PUBLIC_DESK_URL,
});
