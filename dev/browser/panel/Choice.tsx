import { type Knobs, knobs, useKnobs } from '../knobs';

interface ChoiceProps<Knob extends keyof Knobs> {
    label: string;
    knob: Knob;
    options: Record<string, Knobs[Knob]>;
}

export function Choice<Knob extends keyof Knobs>({ label, knob, options }: ChoiceProps<Knob>) {
    const value = useKnobs()[knob];
    const names = Object.keys(options);
    return (
        <label>
            {label}
            <select
                value={names.find((name) => options[name] === value)}
                onChange={({ target }) => knobs.set({ [knob]: options[target.value] })}
            >
                {names.map((name) => (
                    <option key={name}>{name}</option>
                ))}
            </select>
        </label>
    );
}
