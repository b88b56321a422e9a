import type { Collection, Sheet } from '@hachure/core';
import { Image, View } from 'react-native';
import { useAppSelector } from '../../providers/services';
import { selectSheetsOf } from '../../services/shop/collections';
import { useStyles as useCommonStyles } from '../Common/style';
import { useSheetPicture } from './pictures';
import { useStyles } from './style';

function Picture({ sheet }: { sheet: Sheet }) {
    const styles = useStyles();
    const uri = useSheetPicture(sheet, 'thumbnail');
    return (
        <View style={styles.quarter}>
            {uri && <Image source={{ uri }} style={styles.picture} />}
        </View>
    );
}

/** Up to four of its sheets, from across the collection. */
export function CollectionThumbnail({ collection }: { collection: Collection }) {
    const styles = useStyles();
    const sheets = useAppSelector((state) => selectSheetsOf(state, collection));
    const spread = [1, 3, 5, 7].flatMap(
        (eighths) => sheets[Math.floor((eighths * sheets.length) / 8)] ?? [],
    );
    const shown = [...new Set(spread)];
    const rows = [shown.slice(0, 2), shown.slice(2)].filter((row) => row.length > 0);
    return (
        <View aria-hidden style={[useCommonStyles().thumbnail, styles.quartered]}>
            {rows.map((row, index) => (
                <View key={index} style={styles.quarterRow}>
                    {row.map((sheet) => (
                        <Picture key={sheet.id} sheet={sheet} />
                    ))}
                </View>
            ))}
        </View>
    );
}
