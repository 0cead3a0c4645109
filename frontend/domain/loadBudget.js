// The form's values map each zone to the text typed for its loadBudget.
import { getLimits, parseDecimal } from './validation';
import { ZONES } from './zone';

function mapZones(getValue) {
  return Object.fromEntries(ZONES.map((zone) => [zone, getValue(zone)]));
}

export function formatLoadBudget(loadBudget) {
  return mapZones((zone) => String(loadBudget[zone]));
}

export function parseLoadBudget(texts) {
  return mapZones((zone) => parseDecimal(texts[zone]));
}

export function validateLoadBudget(texts) {
  const loadBudget = parseLoadBudget(texts);
  return mapZones((zone) => {
    const { minimum, maximum } = getLimits('user').loadBudget[zone];
    const value = loadBudget[zone];
    const isValid = Number.isInteger(value) && value >= minimum && value <= maximum;
    return isValid ? null : { key: 'loadBudget.invalid', minimum, maximum };
  });
}
