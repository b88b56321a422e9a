import type { Position } from '@hachure/core';
import { useMemo } from 'react';
import { useAppSelector } from '../../providers/services';
import { selectCompleteSheets, totalM, uncovered } from '../../services/routes/coverage';
import { Card } from '../Common/Card';
import { Status } from '../Common/Status';
import { useUnits } from '../Common/useUnits';
import { RouteOffer } from '../Shop/RouteOffer';

export function CoverageCard({ points }: { points: Position[] }) {
    const units = useUnits();
    const installed = useAppSelector(selectCompleteSheets);
    const gaps = useMemo(() => uncovered(points, installed), [points, installed]);
    return (
        <Card title="Maps for this route">
            {gaps.length === 0 ? (
                <Status
                    icon="check-circle"
                    tone="good"
                    text="Your installed maps cover all of it."
                />
            ) : (
                <>
                    <Status
                        icon="alert-circle"
                        tone="danger"
                        text={`${units.distance(totalM(gaps))} of it is not on your installed maps.`}
                    />
                    <RouteOffer gaps={gaps} />
                </>
            )}
        </Card>
    );
}
