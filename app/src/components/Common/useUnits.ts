import { useAppSelector } from '../../providers/services';
import { UNITS } from '../../services/format/units';

export const useUnits = () => UNITS[useAppSelector((state) => state.settings.units)];
