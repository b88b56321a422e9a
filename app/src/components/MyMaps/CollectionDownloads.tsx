import type { Collection } from '@hachure/core';
import { View } from 'react-native';
import { Button, ButtonRow } from '../Common/Button';
import { CollectionStatusLine } from './MapStatusLine';
import { WifiOnlyToggle } from './StorageCard';
import { useStyles } from './style';
import { useCollectionActions } from './useCollectionActions';

/** For the page of a collection that the user owns: how much of it is here, and how to get more. */
export function CollectionDownloads({ collection }: { collection: Collection }) {
    const { status, next, ways, show } = useCollectionActions(collection);
    const [all, ...parts] = status === 'installed' ? ways : [];
    const first = next ?? all;
    return (
        <View style={useStyles().stack}>
            <CollectionStatusLine collection={collection} />
            {status === 'wifi' && <WifiOnlyToggle />}
            {(first ?? show) && (
                <ButtonRow>
                    {first && (
                        <Button look={first.label === 'Pause' ? 'quiet' : 'main'} {...first} />
                    )}
                    {show && !all && (
                        <Button
                            look={first ? 'quiet' : 'main'}
                            label={show.label}
                            onPress={show.onPress}
                        />
                    )}
                </ButtonRow>
            )}
            {parts.length > 0 && (
                <ButtonRow>
                    {parts.map(({ label, onPress }) => (
                        <Button key={label} look="quiet" label={label} onPress={onPress} />
                    ))}
                </ButtonRow>
            )}
        </View>
    );
}
