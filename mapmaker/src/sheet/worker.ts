import { workerData } from 'piscina';
import { openSources } from '../sources/Sources';
import { Draughtsman } from './Draughtsman';

const ready = openSources(workerData).then((sources) => new Draughtsman(sources));

export default async function work(task: { job: keyof Draughtsman; input: unknown[] }) {
    const draughtsman = await ready;
    return Reflect.apply(draughtsman[task.job], draughtsman, task.input);
}
