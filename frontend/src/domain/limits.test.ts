import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import { LIMITS } from './limits';

const { schemas } = parse(
  readFileSync(
    path.join(__dirname, '../../../backend/api/openapi.yaml'),
    'utf8',
  ),
).components;

it.each([
  ['displayName', 'Name', 'maxLength'],
  ['homeName', 'Name', 'maxLength'],
  ['title', 'Title', 'maxLength'],
  ['location', 'Location', 'maxLength'],
  ['notes', 'Notes', 'maxLength'],
  ['itemName', 'ItemName', 'maxLength'],
  ['itemQuantity', 'Quantity', 'maxLength'],
  ['announcementBody', 'AnnouncementBody', 'maxLength'],
  ['amountMinor', 'Amount', 'maximum'],
  ['repeatInterval', 'RepeatInterval', 'maximum'],
  ['membersPerHome', 'Rotation', 'maxItems'],
] as const)('%s equals %s.%s in the OpenAPI file', (name, schema, keyword) => {
  expect(LIMITS[name]).toBe(schemas[schema][keyword]);
});

it('splitWeight equals the maximum of SplitWeight.weight in the OpenAPI file', () => {
  expect(LIMITS.splitWeight).toBe(
    schemas.SplitWeight.properties.weight.maximum,
  );
});

it('has the years that the OpenAPI file states for a date', () => {
  const years = [LIMITS.firstDate, LIMITS.lastDate].map((date) =>
    date.slice(0, 4),
  );

  expect(schemas.Date.description).toContain(years.join(' to '));
});

it('has the number of back-dated copies that the OpenAPI file states', () => {
  expect(schemas.ErrorCode.description).toContain(
    `more than ${LIMITS.backdatedCopies} past copies`,
  );
});
