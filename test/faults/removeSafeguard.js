// A module hook that takes one safeguard out of the backend as it loads, to show that the fault
// test notices.

export const EDIT_BY_SAFEGUARD = {
  duplicateCheck: {
    file: '/backend/services/requestService.js',
    search: 'if (!isDecided(record)) return null;',
    replacement: 'return null;',
  },
  balanceCheck: {
    file: '/backend/services/ledgerService.js',
    search: 'balance + change < 0',
    replacement: 'false',
  },
  webhookDeduplication: {
    file: '/backend/services/banking/incomingTransferService.js',
    search: 'if (credit) return {};',
    replacement: '',
  },
};

let edit;

export function initialize(safeguard) {
  edit = EDIT_BY_SAFEGUARD[safeguard];
}

export async function load(url, context, nextLoad) {
  const module = await nextLoad(url, context);
  if (!url.endsWith(edit.file)) return module;
  const source = String(module.source);
  if (!source.includes(edit.search)) throw new Error(`${edit.file} must contain "${edit.search}"`);
  return { ...module, source: source.replace(edit.search, edit.replacement) };
}
