import { PackageError, type RandomAccess } from '@hachure/core';
import { openFile } from '@hachure/core/node';
import { InputError, reading } from '../InputError';

/** Keeps a package's file open for `use`, and reports any fault in it as the operator's input. */
export async function withPackageFile<Result>(
    path: string,
    work: (file: RandomAccess) => Promise<Result>,
): Promise<Result> {
    const file = await reading(path, 'a map package', () => openFile(path));
    try {
        return await work(file);
    } catch (error) {
        if (!(error instanceof PackageError)) throw error;
        throw new InputError(
            `${path}: ${error.message}${error.detail ? ` (${error.detail})` : ''}`,
        );
    } finally {
        await file.close();
    }
}
