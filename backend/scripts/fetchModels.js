// Usage: node backend/scripts/fetchModels.js
// Fills backend/models/. It needs no configuration, and runs before each deploy.
import { ensureModels } from '../biometrics/inference/ensureModels.js';

await ensureModels();
