import { layout } from './layout';

/** Makes the same two calls as the app, so the same limits apply. */
export const DELETION_SCRIPT = `
const form = document.querySelector('form');
const outcome = document.querySelector('output');
const refusal = document.querySelector('[role=alert]');

async function post(path, body, headers) {
    const request = { method: 'POST', body: JSON.stringify(body), headers: { 'Content-Type': 'application/json', ...headers } };
    const answer = await fetch(path, request)
        .then((response) => response.json())
        .catch(() => ({ code: 'unreachable', message: 'Hachure did not answer. It is safe to try again.' }));
    if (answer.code) throw answer;
    return answer;
}

form.onsubmit = async (event) => {
    event.preventDefault();
    outcome.value = 'Sending…';
    refusal.textContent = '';
    try {
        const { token } = await post('/auth/signin', Object.fromEntries(new FormData(form)));
        await post('/account/deletion', {}, { Authorization: 'Bearer ' + token });
        form.hidden = true;
        outcome.value = 'Your account is closed, and will be removed within 30 days.';
    } catch (error) {
        outcome.value = '';
        refusal.textContent = error.message;
    }
};`;

const BODY = `
<section>
<p>This closes your account at once, on every device, and cannot be undone. Your e-mail address, your synced routes, tracks and waypoints and your list of maps are removed within 30 days. <a href="/privacy">Privacy</a> says what we hold.</p>
<p>What is on your devices stays there until you delete it. Maps bought in a store can be restored to a new account.</p>
</section>
<section>
<form method="post">
<label>E-mail <input name="email" type="email" autocomplete="username" required></label>
<label>Password <input name="password" type="password" autocomplete="current-password" required></label>
<p role="alert"></p>
<button>Delete my account</button>
<p>If you have forgotten your password, <a href="/sign-in">reset it</a> first.</p>
</form>
<p><output></output></p>
</section>
<script>${DELETION_SCRIPT}</script>`;

export const deletionPage = (operator: string) => layout('Request data deletion', operator, BODY);
