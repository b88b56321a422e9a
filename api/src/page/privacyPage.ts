import { layout } from './layout';

const BODY = `
<section>
<h2>On your device</h2>
<p>Your position is read while the app is open, recording or following a route. It is used there, and reaches us only as part of a route, track or waypoint that you sync. The app works without an account.</p>
<p>A short log of errors stays on the device unless you share it. It holds no position, address or password. Your phone’s own backup may include your routes, tracks and waypoints.</p>
</section>
<section>
<h2>What our server keeps, if you have an account</h2>
<ul>
<li>Your e-mail address, to sign you in and send a reset code, and a hash of your password.</li>
<li>The routes, tracks and waypoints that you sync, with their positions and times, to pass them to your other devices. No other account can see them.</li>
<li>The maps that you own, and the App Store’s or Google Play’s reference for each purchase. We never see your payment details.</li>
<li>A hash of each session’s token and of each IP address that you sign in from, for 180 days after its last use, to protect the account. Tries to sign in are counted for 15 minutes.</li>
</ul>
</section>
<section>
<h2>What it sees and does not keep</h2>
<p>What you type when searching for a place, and which part of the shop’s map you look at. Its log has each request’s kind, result and duration, and no search, position or address.</p>
</section>
<section>
<h2>Who else receives anything</h2>
<ul>
<li>Apple or Google takes your payment, and is given your account’s random id so that the map reaches it.</li>
<li>On a phone the map is drawn by Apple’s or Google’s map view, which may contact its maker. Where Layers offers Mapbox, its tiles are fetched from Mapbox, which so learns the area in view.</li>
<li>Our mail provider delivers reset codes.</li>
</ul>
<p>There is no advertising, no analytics and no cookie, and nothing is sold. Everything travels encrypted.</p>
</section>
<section>
<h2>Taking your data, or deleting it</h2>
<p>Export everything, in the app, gives you all your records as GPX. You can <a href="/delete-account">request deletion</a> here or under Account. The account closes at once, and is removed from the server within 30 days, and from its backups as they expire. Only the references of purchases remain, linked to nobody, and a hash of the account’s random id, so that its devices can be told that it has gone.</p>
</section>`;

export const privacyPage = (operator: string) => layout('Privacy', operator, BODY);
