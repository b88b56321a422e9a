import {
    createContext,
    Fragment,
    type PropsWithChildren,
    type ReactNode,
    useCallback,
    useRef,
    useState,
} from 'react';

/** Shows something until it calls `answer`, and resolves with what it answered. */
type Show = <Answer>(render: (answer: (value: Answer) => void) => ReactNode) => Promise<Answer>;

export const PromptContext = createContext<Show | null>(null);

/** Shows prompts one at a time, so that a flow with questions in it reads from top to bottom. */
export function PromptProvider({ children }: PropsWithChildren) {
    const [queue, setQueue] = useState<{ serial: number; node: ReactNode }[]>([]);
    const lastSerial = useRef(0);
    const show = useCallback<Show>(
        (render) =>
            new Promise((resolve) => {
                const serial = ++lastSerial.current;
                const node = render((value) => {
                    setQueue((waiting) => waiting.filter((prompt) => prompt.serial !== serial));
                    resolve(value);
                });
                setQueue((waiting) => [...waiting, { serial, node }]);
            }),
        [],
    );
    return (
        <PromptContext value={show}>
            {children}
            <Fragment key={queue[0]?.serial}>{queue[0]?.node}</Fragment>
        </PromptContext>
    );
}
