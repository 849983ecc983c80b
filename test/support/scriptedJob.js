import { Refusal } from '@tidyround/domain/records/refusal';
import { once } from 'node:events';
import { Readable } from 'node:stream';

const ACTIONS = {
  stream: () => ({
    fileName: 'letters.txt',
    content: Readable.from(['ab', 'cd']),
  }),
  refuse: () => {
    throw new Refusal('invalid', { fields: { month: 'required' } });
  },
  exhaustHeap: () => {
    const arrays = [];
    for (;;) arrays.push(Array(10_000).fill(0));
  },
  waitForAbort: async ({ signal }) => {
    if (!signal.aborted) await once(signal, 'abort');
    return { json: 'aborted' };
  },
};

export default (context, { action }) => ACTIONS[action](context);
