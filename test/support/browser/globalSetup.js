export { buildWebApp as default } from '../../../dev/stack/webApp.js';
