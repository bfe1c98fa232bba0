// A chat with the official account of a running `npm start`, over WeChat's real protocol.
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { inProject, main, Refusal } from './run/commands.js';
import { joinLocalBackend } from './run/localBackend.js';

const { button: groups } = JSON.parse(readFileSync(inProject('functions/wechat/menu.json'), 'utf8'));
const menu = groups.flatMap((group) => group.sub_button);

function chosenName() {
  try {
    return parseArgs({ options: { as: { type: 'string', default: '妈妈' } } }).values.as;
  } catch {
    throw new Refusal('Usage: npm run wechat [-- --as NAME]');
  }
}

function act(user, line) {
  const [, action] = /^\/(\w*)$/.exec(line.normalize('NFKC')) ?? [];
  if (action === undefined) return user.say(line);
  if (['subscribe', 'unsubscribe'].includes(action)) return user.cause(action);
  if (menu[action - 1]) return user.cause('CLICK', menu[action - 1].key);
  return menu.map(({ name }, index) => `/${index + 1}\t${name}`).join('\n');
}

await main(async () => {
  const name = chosenName();
  await joinLocalBackend();
  const { wechatUser } = await import('../functions/wechat/testing/wechatUser.js');
  const user = wechatUser(name);

  console.log(`
  Link      type the code from 家长中心 → 微信远程管理 in the app
  Then      报告, 限时30分钟, 休息, 解锁, 帮助
  Also      /menu, /subscribe, /unsubscribe; "npm run wechat -- --as 爸爸" is a second guardian
  Stop      Ctrl-C
`);
  const terminal = createInterface({ input: process.stdin, output: process.stdout, prompt: `${name}> ` });
  let open = true;
  terminal.on('close', () => (open = false)).prompt();
  try {
    for await (const line of terminal) {
      if (line.trim()) console.log(`\n${(await act(user, line.trim())) ?? '(no reply)'}\n`);
      if (open) terminal.prompt();
    }
  } catch (error) {
    throw error.cause?.code === 'ECONNREFUSED' ? new Refusal('The local backend has stopped.') : error;
  }
});
