import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MoreThan, Repository } from 'typeorm';
import { CatalogueService } from './catalogue.service';
import { ProductEntity } from './interfaces/product.entity';
import { PackageStorage } from './package.storage';

const SHEETS_A_CHECK = 25;

/** Looks for lost packages a few at a time, so that a check costs the same with thousands. */
@Injectable()
export class PackageAuditService {
    private checkedUpToId = '';

    constructor(
        @InjectRepository(ProductEntity) private readonly products: Repository<ProductEntity>,
        private readonly catalogue: CatalogueService,
        private readonly packages: PackageStorage,
    ) {}

    /** Checks the next sheets in turn and some that were lost, and gives all known to be lost. */
    async findLost(): Promise<string[]> {
        const next = await this.products.find({
            select: { id: true },
            where: { id: MoreThan(this.checkedUpToId) },
            order: { id: 'ASC' },
            take: SHEETS_A_CHECK,
        });
        this.checkedUpToId = next[SHEETS_A_CHECK - 1]?.id ?? '';
        const suspectIds = [...this.packages.lostIds].slice(0, SHEETS_A_CHECK);
        const sheets = await this.catalogue.list([...next.map(({ id }) => id), ...suspectIds]);
        await Promise.all(sheets.map((sheet) => this.packages.isPresent(sheet)));
        return [...this.packages.lostIds];
    }
}
