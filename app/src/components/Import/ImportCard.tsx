import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { importChoiceMade, type ImportRow } from '../../reducer/import.reducer';
import { formatDay } from '../../services/format/dates';
import { dotted } from '../../services/format/text';
import { Card } from '../Common/Card';
import { Chips } from '../Common/Chips';
import { IconDisc } from '../Common/Icon';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { SketchThumbnail } from '../Library/SketchThumbnail';
import { useStyles } from './style';

const CHOICES = [
    ['route', 'Route'],
    ['track', 'Track'],
    ['waypoint', 'Add'],
    [null, 'Leave out'],
] as const;

export function ImportCard({ row }: { row: ImportRow }) {
    const { id, name, kinds, choice, figures, sketch, notes, duplicate } = row;
    const styles = useStyles();
    const dispatch = useDispatch();
    const units = useUnits();
    const kind = choice ?? kinds[0];
    const detail =
        figures &&
        dotted(
            kind === 'track' && formatDay(figures.started_at!),
            units.distance(figures.distance_m),
            figures.ascent_m !== null && `${units.height(figures.ascent_m)} up`,
        );
    return (
        <Card role="group" aria-label={name}>
            <View style={styles.heading}>
                {kind === 'waypoint' ? (
                    <IconDisc name="flag-variant" />
                ) : (
                    <SketchThumbnail kind={kind} sketch={sketch} />
                )}
                <View style={styles.text}>
                    <Text type="row">{name}</Text>
                    {[detail, ...notes].filter(Boolean).map((text) => (
                        <Text key={text} type="detail" tone="muted">
                            {text}
                        </Text>
                    ))}
                    {duplicate && <Status icon="check-circle" tone="good" text={duplicate} />}
                </View>
            </View>
            <Chips
                label={`Add ${name} as`}
                options={CHOICES.filter(([option]) => option === null || kinds.includes(option))}
                value={choice}
                onChange={(chosen) => dispatch(importChoiceMade({ id, choice: chosen }))}
            />
        </Card>
    );
}
