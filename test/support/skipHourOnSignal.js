// Preloaded into a server under test. Its clock runs as usual, and jumps an hour at each SIGUSR2.
const clock = require('@sinonjs/fake-timers').install({
    now: Date.now(),
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
    shouldClearNativeTimers: true,
});
const TICK_MS = 20;

setInterval(() => clock.tick(TICK_MS), TICK_MS).unref();
process.on('SIGUSR2', () => clock.tick('01:00:00'));
