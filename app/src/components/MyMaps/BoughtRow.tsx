import type { Sheet } from '@hachure/core';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { formatBytes, formatScale } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { IconButton } from '../Common/Button';
import { RowCard } from '../Common/Card';
import { usePrompts } from '../Prompts/usePrompts';
import { SheetThumbnail } from '../Shop/pictures';
import { MapStatusLine } from './MapStatusLine';
import { useMapActions } from './useMapActions';

export function BoughtRow({ sheet }: { sheet: Sheet }) {
    const go = useGo();
    const { menu } = usePrompts();
    const { next, show, others } = useMapActions(sheet);
    const items = [next, show, ...others].filter((item) => item !== undefined);
    return (
        <RowCard
            picture={<SheetThumbnail sheet={sheet} />}
            title={sheet.name}
            detail={dotted(formatScale(sheet.scale), formatBytes(sheet.size_bytes))}
            onPress={() => go.page('Product', { id: sheet.id })}
            trailing={
                <View>
                    {next && <IconButton {...next} />}
                    {others.length > 0 && (
                        <IconButton
                            label="More"
                            icon="dots-vertical"
                            onPress={() => menu(sheet.name, items)}
                        />
                    )}
                </View>
            }
        >
            <MapStatusLine id={sheet.id} />
        </RowCard>
    );
}
