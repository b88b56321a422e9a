import type { Collection } from '@hachure/core';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { formatBytes, formatCount } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { IconButton } from '../Common/Button';
import { Card, RowCard } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { usePrompts } from '../Prompts/usePrompts';
import { CollectionThumbnail } from '../Shop/CollectionThumbnail';
import { CollectionStatusLine } from './MapStatusLine';
import { useStyles } from './style';
import { useCollectionActions } from './useCollectionActions';

interface CollectionRowProps {
    collection: Collection;
    /** Its sheets are listed beneath it. */
    expanded: boolean;
    onToggle(): void;
}

export function CollectionRow({ collection, expanded, onToggle }: CollectionRowProps) {
    const { id, name, sheet_ids, size_bytes } = collection;
    const styles = useStyles();
    const go = useGo();
    const { menu } = usePrompts();
    const { next, ways, show, removal } = useCollectionActions(collection);
    const items = [next, show, ...ways, removal].filter((item) => item !== undefined);
    const controls = (
        <View style={styles.controls}>
            {next && <IconButton {...next} />}
            {!next && ways.length > 0 && (
                <IconButton label="Download" icon="download" onPress={() => menu(name, ways)} />
            )}
            {removal && (
                <IconButton label="More" icon="dots-vertical" onPress={() => menu(name, items)} />
            )}
        </View>
    );
    return (
        <Card style={styles.collection}>
            <View style={styles.collectionTop}>
                <RowCard
                    inset
                    picture={<CollectionThumbnail collection={collection} />}
                    title={name}
                    detail={dotted(formatCount(sheet_ids.length, 'sheet'), formatBytes(size_bytes))}
                    onPress={() => go.page('Product', { id })}
                    trailing={controls}
                >
                    <CollectionStatusLine collection={collection} />
                </RowCard>
            </View>
            <Touchable aria-expanded={expanded} onPress={onToggle} style={styles.expander}>
                <Text type="status" tone="link">
                    {expanded ? 'Hide its sheets' : 'List its sheets'}
                </Text>
                <Icon name={expanded ? 'chevron-up' : 'chevron-down'} tone="link" />
            </Touchable>
        </Card>
    );
}
