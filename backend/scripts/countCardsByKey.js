import { countCardsByKeyVersion } from '../services/card/cardKeys.js';
import { runCommand } from './runCommand.js';

await runCommand({
  usage: 'Usage: node backend/scripts/countCardsByKey.js',
  async run(context) {
    console.log(JSON.stringify(await countCardsByKeyVersion(context), null, 2));
  },
});
