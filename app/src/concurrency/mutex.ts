/** Makes a queue that runs each piece of work once the one before has ended, however it ended. */
export function createMutex() {
    let last: Promise<unknown> = Promise.resolve();
    return <Result>(work: () => Promise<Result>): Promise<Result> => {
        const result = last.then(work);
        last = result.catch(() => undefined);
        return result;
    };
}
