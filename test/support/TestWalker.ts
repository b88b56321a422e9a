import type { Position } from '@hachure/core';
import type { Fix } from '../../app/src/ports/Sensors';
import { eachSecond, offsetBy } from './gpsWalk';
import type { TestPhone } from './TestPhone';

/** Carries a test phone about. The phone's clock moves only as the walker does. */
export class TestWalker {
    at = offsetBy(0, 0);
    heightM = 100;
    speedMPerS = 1;

    constructor(
        private readonly phone: TestPhone,
        startMs = Date.UTC(2027, 0, 7, 9),
    ) {
        phone.clock.nowMs = () => startMs + phone.clock.offsetMs;
    }

    /** Takes a second to get there, and gives the fix without delivering it. */
    stepTo(at: Position, changes: Partial<Fix> = {}): Fix {
        this.phone.clock.offsetMs += 1000;
        this.at = at;
        const reading = { acc_m: 5, ele: this.heightM, ele_acc_m: 8, speed_ms: 1, course_deg: 0 };
        return { ...at, ...reading, t: this.phone.clock.nowMs(), ...changes };
    }

    /** Walks on north, and delivers each fix to the location task as it is made. */
    async north(seconds: number, { climbMPerS = 0, ...changes } = {}) {
        for (let second = 0; second < seconds; second++) {
            this.heightM += climbMPerS;
            const at = offsetBy(0, this.speedMPerS, this.at);
            await this.phone.gps.send([this.stepTo(at, changes)]);
        }
    }

    /** Walks on north while the phone hears nothing. */
    northUnseen(seconds: number): void {
        this.at = offsetBy(0, seconds * this.speedMPerS, this.at);
        this.phone.clock.offsetMs += seconds * 1000;
    }

    /** Walks to each corner (metres east and north of the origin), with a fix every five seconds. */
    async to(...corners: [number, number][]): Promise<void> {
        const line = [this.at, ...corners.map((corner) => offsetBy(...corner))];
        for (const at of eachSecond(line, 5 * this.speedMPerS)) {
            this.phone.clock.offsetMs += 4000;
            await this.phone.gps.send([this.stepTo(at)]);
        }
    }
}
