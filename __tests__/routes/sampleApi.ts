import openApi from '../../server/openapi.json';
import {addDays, getJstToday} from '../../src/utils/dates';

export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';

const STRINGS_BY_FORMAT = {
  date: addDays(getJstToday(), 1),
  'date-time': new Date().toISOString(),
  uuid: SAMPLE_ID,
};

/** Returns a value of `schema` with every optional field set and one element per array. */
function createSample(schema) {
  if (schema.$ref) {
    const schemaName = schema.$ref.split('/').at(-1);
    return createSample(openApi.components.schemas[schemaName]);
  }
  if (schema.allOf) {
    return Object.assign({}, ...schema.allOf.map(createSample));
  }
  if (schema.oneOf) {
    return createSample(schema.oneOf.find(({type}) => type !== 'null'));
  }
  if (schema.enum) {
    return schema.enum[0];
  }
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          name === 'next_cursor' ? null : createSample(property),
        ]),
      );
    case 'array':
      return [createSample(schema.items)];
    case 'boolean':
      return false;
    case 'string':
      return STRINGS_BY_FORMAT[schema.format] ?? 'sample';
    default:
      return 1;
  }
}

/** `mockApi` handlers for every GET route in openapi.json, with `SAMPLE_ID` as each path parameter. */
export function createSampleHandlers(): Record<string, () => unknown> {
  return Object.fromEntries(
    Object.entries(openApi.paths).flatMap(([path, {get}]) => {
      const schema = get?.responses[200]?.content?.['application/json']?.schema;
      const route = `GET ${path.replace(/\{\w+\}/g, SAMPLE_ID)}`;
      return schema ? [[route, () => createSample(schema)]] : [];
    }),
  );
}
