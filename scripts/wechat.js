// A chat with the official account of a running `npm start`, over WeChat's real protocol.
import { existsSync, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { inProject, main, Refusal } from './run/commands.js';

const NOT_RUNNING = 'The local backend is not running: run "npm start" in another terminal first.';

const readJson = (path) => JSON.parse(readFileSync(inProject(path), 'utf8'));
const menu = readJson('functions/wechat/menu.json').button.flatMap((group) => group.sub_button);

function act(user, line) {
  if (!line.startsWith('/')) return user.say(line);
  const action = line.slice(1);
  if (['subscribe', 'unsubscribe'].includes(action)) return user.cause(action);
  if (menu[action - 1]) return user.cause('CLICK', menu[action - 1].key);
  return menu.map(({ name }, index) => `/${index + 1}\t${name}`).join('\n');
}

await main(async () => {
  const { as: name } = parseArgs({ options: { as: { type: 'string', default: '妈妈' } } }).values;
  const port = readJson('firebase.json').emulators.functions.port + Number(process.env.ZIYA_PORT_SHIFT ?? 0);
  process.env.FUNCTIONS_EMULATOR_HOST ??= `127.0.0.1:${port}`;
  if (!existsSync(inProject('node_modules'))) throw new Refusal(NOT_RUNNING);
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
    throw error.cause?.code === 'ECONNREFUSED' ? new Refusal(NOT_RUNNING) : error;
  }
});
