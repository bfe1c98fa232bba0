import { main } from './run/commands.js';
import { prepare } from './run/prepare.js';

await main(prepare);
