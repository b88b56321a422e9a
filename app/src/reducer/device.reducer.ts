import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Connection } from '../ports/Device';
import type { DiskSpace } from '../ports/Files';

interface DeviceState {
    connection: Connection;
    inForeground: boolean;
    space: DiskSpace | null;
}

const initialState: DeviceState = { connection: 'offline', inForeground: true, space: null };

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
