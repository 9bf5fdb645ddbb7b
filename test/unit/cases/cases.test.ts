import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { answer } from '../../../dev/calcReply';
import { expectReply } from './judge';

const files = readdirSync('test/cases').filter((file) => file.endsWith('.jsonl'));

function lastGoodReply(request) {
  const reply = answer(request);
  return reply.error ? lastGoodReply({ ...request, input: request.input.slice(0, -1) }) : reply;
}

describe.each(files)('%s', (file) => {
  const lines = readFileSync(`test/cases/${file}`, 'utf8').trim().split('\n');
  for (const { id, tag, from, expect: wanted, ...request } of lines.map((line) => JSON.parse(line))) {
    test(`${id} ${tag}`, () => {
      const reply = answer(request);
      expectReply(reply, wanted, request.angle);
      if (reply.error)
        expect(reply.stack).toEqual(lastGoodReply({ ...request, input: request.input.slice(0, -1) }).stack);
    });
  }
});
