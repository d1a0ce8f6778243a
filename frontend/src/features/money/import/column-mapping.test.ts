import { assignColumn, serializeMapping } from './column-mapping';

describe('assignColumn', () => {
  it('unmaps the column that had the member before', () => {
    expect(assignColumn(['a', 'b', null], 2, 'a')).toEqual([null, 'b', 'a']);
  });
});

describe('serializeMapping', () => {
  it('keeps an empty entry for each unmapped column', () => {
    expect(serializeMapping([null, 'b', null])).toBe(',b,');
  });
});
