import { rewrapTemplateKeys } from '../services/biometric/keyRotation.js';
import { runCommand } from './runCommand.js';

await runCommand({
  usage: 'Usage: node backend/scripts/rewrapTemplateKeys.js',
  async run(context) {
    const keyCount = await rewrapTemplateKeys(context);
    const { currentVersion } = context.secrets.templateMasterKeys;
    console.log(`Rewrapped ${keyCount} template keys under master key ${currentVersion}`);
  },
});
