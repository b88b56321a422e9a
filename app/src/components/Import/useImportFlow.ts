import { useEffect, useEffectEvent } from 'react';
import { useGo } from '../../navigation/useGo';
import type { OpenFile } from '../../ports/Files';
import { useServices } from '../../providers/services';
import { usePrompts, useTask } from '../Prompts/usePrompts';

const NOT_OPENED = 'The file could not be opened';

/** Shows what some open files hold, for the user to add. */
function useImportFiles() {
    const go = useGo();
    const { gpxImporter, reportFailure } = useServices();
    return (files: OpenFile[]) => {
        if (files.length === 0) return;
        reportFailure(gpxImporter.open(files));
        go.page('Import');
    };
}

/** The props of a button that picks a file to import. */
export function usePickGpx() {
    const { device } = useServices();
    const importFiles = useImportFiles();
    return useTask(NOT_OPENED, () =>
        device.pickFile().then((file) => importFiles(file ? [file] : [])),
    );
}

/** Imports the files that other apps hand over. */
export function useOpenedFiles(): void {
    const { device } = useServices();
    const { attempt } = usePrompts();
    const importFiles = useImportFiles();
    const onOpened = useEffectEvent((files: Promise<OpenFile[]>) =>
        attempt(NOT_OPENED, () => files.then(importFiles)),
    );
    // Not a start-up service: while a recording keeps the app alive, Android can open a new window
    // for a file, and only the screens start afresh.
    useEffect(() => device.watchOpenedFiles((files) => void onOpened(files)), [device]);
}
