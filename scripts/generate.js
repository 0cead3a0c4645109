// Writes every generated file. The sources are in backend/.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import YAML from 'yaml';
import { buildTimeZoneTable } from './timeZoneTable';

const OPENAPI_PATH = 'backend/api/openapi.yaml';
const TIME_ZONE_NAMES_PATH = 'backend/internal/web/time-zones.txt';
const COPIED_FILES = {
  'backend/internal/companion/crisis-phrases.json': 'frontend/domain/crisisPhrases.gen.json',
  'backend/internal/services/contact-messages.json': 'frontend/domain/contactMessages.gen.json',
};
const LIMIT_KEYWORDS = ['maxLength', 'minItems', 'maxItems', 'minimum', 'maximum', 'pattern'];

const { schemas } = YAML.parse(fs.readFileSync(OPENAPI_PATH, 'utf8')).components;

function resolveSchema(schema) {
  return schema.$ref ? schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Returns the limits of schema, with those of its items and properties nested under their names. */
function extractLimits(reference) {
  const schema = resolveSchema(reference);
  const ownLimits = LIMIT_KEYWORDS.filter((keyword) => keyword in schema).map((keyword) => [
    keyword,
    schema[keyword],
  ]);
  const childLimits = Object.entries({ ...schema.properties, ...(schema.items && { items: schema.items }) })
    .map(([name, child]) => [name, extractLimits(child)])
    .filter(([, limits]) => Object.keys(limits).length > 0);
  return Object.fromEntries([...ownLimits, ...childLimits]);
}

function extractRecordRule(type) {
  const schema = schemas[`${type[0].toUpperCase()}${type.slice(1)}Data`];
  return {
    isServerWritten: schema['x-server-written'] === true,
    serverFields: Object.keys(schema.properties).filter(
      (name) => resolveSchema(schema.properties[name]).readOnly,
    ),
    requiredFields: schema.required ?? [],
    limits: extractLimits(schema),
  };
}

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments.split(' '), { stdio: 'inherit' });
}

runCommand(
  'go',
  '-C backend tool -modfile=tools/go.mod oapi-codegen -config api/codegen.yaml api/openapi.yaml',
);
runCommand('openapi-typescript', `${OPENAPI_PATH} --output frontend/api/schema.d.ts`);

const rules = {
  emailAddress: extractLimits(schemas.EmailAddress),
  maxSyncRecordCount: schemas.SyncRequest.properties.records.maxItems,
  records: Object.fromEntries(schemas.RecordType.enum.map((type) => [type, extractRecordRule(type)])),
};
fs.writeFileSync('frontend/domain/apiRules.gen.json', `${JSON.stringify(rules, null, 2)}\n`);

const timeZoneTable = buildTimeZoneTable(fs.readFileSync(TIME_ZONE_NAMES_PATH, 'utf8').trim().split(/\s+/));
fs.writeFileSync('frontend/domain/timeZones.gen.json', `${JSON.stringify(timeZoneTable)}\n`);

for (const [sourcePath, targetPath] of Object.entries(COPIED_FILES)) fs.copyFileSync(sourcePath, targetPath);
