// `npm run sweep -- [names]` opens all of the course's content in the browser.
import { main, Refusal } from './run/commands.js';
import { eachScript } from './run/eachScript.js';

await main(async () => {
  let failures = 0;
  for await (const { opened, problems } of eachScript('scripts/sweep')) {
    problems.forEach((problem) => console.log(problem));
    console.log(`${opened} opened, ${problems.length} problems`);
    failures += problems.length;
  }
  if (failures > 0) throw new Refusal(`The sweep found ${failures} problems, listed above.`);
});
