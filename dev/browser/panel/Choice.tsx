import { type Simulation, simulation, useSimulation } from '../simulation';

interface ChoiceProps<Setting extends keyof Simulation> {
    label: string;
    setting: Setting;
    options: Record<string, Simulation[Setting]>;
}

export function Choice<Setting extends keyof Simulation>({
    label,
    setting,
    options,
}: ChoiceProps<Setting>) {
    const value = useSimulation()[setting];
    const names = Object.keys(options);
    return (
        <label>
            {label}
            <select
                value={names.find((name) => options[name] === value)}
                onChange={({ target }) => simulation.set({ [setting]: options[target.value] })}
            >
                {names.map((name) => (
                    <option key={name}>{name}</option>
                ))}
            </select>
        </label>
    );
}
