import { Controller, Get } from '@nestjs/common';
import { access } from 'node:fs/promises';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { StorageSettings } from '../config/settings';
import { ApiException } from '../http/ApiException';
import { Answers, component, Refuses } from '../http/openApi';
import { PackageAuditService } from '../map/packageAudit.service';

const healthSchema = component('Health', z.object({ status: z.literal('ok') }));

@Controller('health')
export class HealthController {
    constructor(
        private readonly database: DataSource,
        private readonly settings: StorageSettings,
        private readonly audit: PackageAuditService,
    ) {}

    @Get()
    @Answers('For monitoring: the instance is ready, and no package is lost', healthSchema)
    @Refuses('server_error', 'map_unavailable')
    async check() {
        const [health, lostIds] = await Promise.all([this.ready(), this.audit.findLost()]);
        if (lostIds.length === 0) return health;
        throw new ApiException(
            'map_unavailable',
            `Files are missing. Publish these again: ${lostIds.join(', ')}.`,
        );
    }

    /** A lost package is lost to every instance, so it must not take them all out of service. */
    @Get('ready')
    @Answers('For load balancers: this instance can reach its database and its maps', healthSchema)
    @Refuses('server_error')
    async ready() {
        await Promise.all([this.database.query('SELECT 1'), access(this.settings.mapsDir)]);
        return { status: 'ok' };
    }
}
