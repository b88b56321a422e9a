/** A fault in what the operator gave. Its message is all that they need to see. */
export class InputError extends Error {
    // Errors lose their class on the way out of a worker thread, but keep their cause.
    override cause = 'input';
}

export function isInputError(error: unknown): error is Error {
    return (error as Error | null)?.cause === 'input';
}

/** Says which file was wrong, and what it should have been, since the libraries do not. */
export async function reading<Result>(
    path: string,
    expected: string,
    read: () => Result | Promise<Result>,
): Promise<Result> {
    try {
        return await read();
    } catch (error) {
        if (isInputError(error)) throw error;
        const { code, message = String(error) } = error as NodeJS.ErrnoException;
        const reason = code === 'ENOENT' ? 'it does not exist' : message;
        throw new InputError(`Cannot read ${path} as ${expected}: ${reason}`);
    }
}
