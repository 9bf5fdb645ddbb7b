// npm run calc -- "5 ft 3 1/4" "2 ft 7 3/8" +     prints the stack; --rpl and --rad choose the modes
// npm run calc -- --json                          answers one JSON request a line, as test/cases/README.md describes
import { createInterface } from 'node:readline';
import { answer } from './calcReply';

const words = process.argv.slice(2);

if (words.includes('--json')) {
  createInterface({ input: process.stdin }).on('line', (line) => {
    if (line.trim()) console.log(JSON.stringify(answer(JSON.parse(line))));
  });
} else {
  const { stack, tape, error } = answer({
    input: words.filter((word) => word !== '--rpl' && word !== '--rad'),
    mode: words.includes('--rpl') ? 'rpl' : 'ft',
    angle: words.includes('--rad') ? 'rad' : 'deg',
  });
  stack.forEach(({ display }, index) => console.log(`${stack.length - index}: ${display}`));
  if (tape) console.log(`tape: ${tape}`);
  if (error) {
    console.error(error);
    process.exitCode = 1;
  }
}
