import { Controller, Get, Header } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { hash } from 'node:crypto';
import { Settings } from '../config/settings';
import { DELETION_SCRIPT, deletionPage } from './deletionPage';
import { PAGE_STYLE } from './layout';
import { privacyPage } from './privacyPage';

const sourceOf = (text: string) => `'sha256-${hash('sha256', text, 'base64')}'`;
const POLICY = [
    "default-src 'none'",
    `style-src ${sourceOf(PAGE_STYLE)}`,
    `script-src ${sourceOf(DELETION_SCRIPT)}`,
    "connect-src 'self'",
    "img-src 'self'",
    "form-action 'none'",
    "frame-ancestors 'none'",
].join(';');

/** The two pages that the app stores require. They need neither the app nor its build. */
@ApiExcludeController()
@Controller()
export class PageController {
    constructor(private readonly settings: Settings) {}

    @Get('privacy')
    @Header('Content-Security-Policy', POLICY)
    privacy(): string {
        return privacyPage(this.settings.operator);
    }

    @Get('delete-account')
    @Header('Content-Security-Policy', POLICY)
    deletion(): string {
        return deletionPage(this.settings.operator);
    }
}
