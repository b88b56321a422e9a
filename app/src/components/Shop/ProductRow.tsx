import type { Sheet } from '@hachure/core';
import type { PropsWithChildren } from 'react';
import { useGo } from '../../navigation/useGo';
import { formatBytes, formatScale } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { RowCard } from '../Common/Card';
import { SheetThumbnail } from './pictures';

export function ProductRow({
    sheet,
    inset,
    children,
}: PropsWithChildren<{ sheet: Sheet; inset?: boolean }>) {
    const go = useGo();
    return (
        <RowCard
            inset={inset}
            picture={<SheetThumbnail sheet={sheet} />}
            title={sheet.name}
            detail={dotted(sheet.code, formatScale(sheet.scale), formatBytes(sheet.size_bytes))}
            onPress={() => go.page('Product', { id: sheet.id })}
        >
            {children}
        </RowCard>
    );
}
