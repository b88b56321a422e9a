import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Connection } from '../ports/Device';
import type { DiskSpace } from '../ports/Files';

export const databaseRepairSchema = z.enum(['whole', 'partial']);

interface DeviceState {
    connection: Connection;
    inForeground: boolean;
    space: DiskSpace | null;
    /** How much of a damaged database was saved, until the user has been told. */
    databaseRepair: z.infer<typeof databaseRepairSchema> | null;
}

const initialState: DeviceState = {
    connection: 'offline',
    inForeground: true,
    space: null,
    databaseRepair: null,
};

export const deviceSlice = createSlice({
    name: 'device',
    initialState,
    reducers: {
        deviceChanged(state, { payload }: PayloadAction<Partial<DeviceState>>) {
            Object.assign(state, payload);
        },
    },
});

export const { deviceChanged } = deviceSlice.actions;
