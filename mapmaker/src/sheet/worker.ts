import { workerData } from 'piscina';
import { openSources } from '../sources/Sources';
import { SheetRenderer } from './SheetRenderer';

const ready = openSources(workerData).then((sources) => new SheetRenderer(sources));

export default async function work(task: { job: keyof SheetRenderer; input: unknown[] }) {
    const renderer = await ready;
    return Reflect.apply(renderer[task.job], renderer, task.input);
}
