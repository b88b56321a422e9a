import { offsetBy } from '../../../../test/support/gpsWalk';
import { settingsSchema } from '../../reducer/settings.reducer';
import { emergencyAdvice, positionMessage } from './ownPosition';

test('a position is sent with its time, accuracy, nearest name and height, in one plain SMS', () => {
    const t = new Date(2027, 0, 7, 14, 32).getTime();
    const fix = { ...offsetBy(0, 0), t, acc_m: 6, ele: 764.2, ele_acc_m: 9 };
    const place = { ...offsetBy(-285, -285), name: 'Lingmell', distanceM: 403 };
    expect(positionMessage(fix, place, settingsSchema.parse({})).split('\n')).toEqual([
        'My position at 14:32 on 7 Jan, to within 6 m:',
        'NY 21640 06741',
        '54.45000, -3.21000',
        '400 m north-east of Lingmell',
        'Height 764 m',
    ]);
});

test.each([
    ['Wasdale', { lat: 54.45, lon: -3.21 }, ['999', '112']],
    ['Chamonix', { lat: 45.92, lon: 6.87 }, ['112']],
    ['Cap Gris-Nez', { lat: 50.87, lon: 1.58 }, ['112']],
])('the emergency numbers at %s', (_, at, numbers) => {
    expect(emergencyAdvice(at).match(/\d+/g)).toEqual(numbers);
});
