import { Controller, Get } from '@nestjs/common';
import { access } from 'node:fs/promises';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { StorageSettings } from '../config/settings';
import { Answers, component, Refuses } from '../http/openApi';

const healthSchema = component('Health', z.object({ status: z.literal('ok') }));

@Controller('health')
export class HealthController {
    constructor(
        private readonly database: DataSource,
        private readonly settings: StorageSettings,
    ) {}

    @Get()
    @Answers('Whether this instance can reach its database and its maps', healthSchema)
    @Refuses('server_error')
    async check() {
        await Promise.all([this.database.query('SELECT 1'), access(this.settings.mapsDir)]);
        return { status: 'ok' };
    }
}
