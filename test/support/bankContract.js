import { readFileSync } from 'node:fs';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';
import { parse } from 'yaml';

const CONTRACT_URL = new URL('../../docs/partner-bank.openapi.yaml', import.meta.url);

export const contract = parse(readFileSync(CONTRACT_URL, 'utf8').replaceAll("'#/", "'contract#/"));

export const operations = Object.entries({ ...contract.paths, ...contract.webhooks }).flatMap(
  ([path, item]) => Object.entries(item).map(([method, fields]) => ({ ...fields, path, method })),
);

const ajv = addFormats(new Ajv({ strict: false }));
ajv.addSchema(contract, 'contract');

function listSchemaViolations(name, schema, value) {
  return ajv.validate(schema, value) ? [] : [ajv.errorsText(ajv.errors, { dataVar: name })];
}

const getJsonSchema = (message) => message?.content?.['application/json'].schema ?? {};

function listRequestViolations(operation, { method, path, headers, parameters = {}, body }) {
  const violations = listSchemaViolations('body', getJsonSchema(operation.requestBody), body);
  const route = path && `${method} ${path.replace(/:(\w+)/g, '{$1}')}`;
  if (route && route !== `${operation.method} ${operation.path}`) {
    violations.push(`route ${route} is not declared`);
  }
  for (const [name, value] of Object.entries(parameters)) {
    const schema = operation.parameters?.find((parameter) => parameter.name === name)?.schema;
    violations.push(...listSchemaViolations(name, schema ?? false, value));
  }
  for (const schemeName of Object.keys((operation.security ?? contract.security)[0])) {
    const { name } = contract.components.securitySchemes[schemeName];
    if (!headers[name.toLowerCase()]) violations.push(`header ${name} is missing`);
  }
  return violations;
}

function listAnswerViolations({ responses }, { status, answer }) {
  const declaration = responses[status] ?? responses.default;
  if (!declaration) return [`status ${status} is not declared`];
  const response =
    contract.components.responses[declaration.$ref?.split('/').at(-1)] ?? declaration;
  return listSchemaViolations('answer', getJsonSchema(response), answer);
}

/** Lists how an exchange that the stand-in bank observed departs from the OpenAPI document. */
export function listContractViolations(exchange) {
  const operation = operations.find(({ operationId }) => operationId === exchange.operationId);
  return [
    ...listRequestViolations(operation, exchange),
    ...listAnswerViolations(operation, exchange),
  ].map((violation) => `${exchange.operationId}: ${violation}`);
}
