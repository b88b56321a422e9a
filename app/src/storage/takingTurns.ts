/** Makes a queue that runs each piece of work once the one before has ended, however it ended. */
export function takingTurns() {
    let last: Promise<unknown> = Promise.resolve();
    return <Result>(work: () => Promise<Result>): Promise<Result> => {
        const turn = last.then(work);
        last = turn.catch(() => undefined);
        return turn;
    };
}
