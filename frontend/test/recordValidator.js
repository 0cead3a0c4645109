import fs from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import YAML from 'yaml';

const document = YAML.parse(fs.readFileSync(path.join(__dirname, '../../backend/api/openapi.yaml'), 'utf8'));

/** Rewrites OpenAPI's `nullable` beside `allOf`, which JSON Schema lacks. */
function convertNullable(_key, schema) {
  return schema?.nullable && schema.allOf ? { anyOf: [{ type: 'null' }, ...schema.allOf] } : schema;
}

const ajv = addFormats(new Ajv({ strict: false, formats: { 'time-zone': true } }));
ajv.addSchema(JSON.parse(JSON.stringify({ components: document.components }, convertNullable)), 'api');

/** Throws unless record matches openapi.yaml and has only fields that it declares. */
export function assertValidRecord(record) {
  const schemaName = `${record.type[0].toUpperCase()}${record.type.slice(1)}Data`;
  const isValid =
    ajv.validate('api#/components/schemas/Record', record) &&
    (record.deleted || ajv.validate(`api#/components/schemas/${schemaName}`, record.data));
  if (!isValid) throw new Error(`${record.type} record does not match openapi.yaml: ${ajv.errorsText()}`);
  const { properties } = document.components.schemas[schemaName];
  const unknownFields = Object.keys(record.data ?? {}).filter((name) => !(name in properties));
  if (unknownFields.length > 0) throw new Error(`${schemaName} does not declare ${unknownFields.join(', ')}`);
}
