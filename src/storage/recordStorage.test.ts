import * as z from 'zod/mini';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { createRecordStorage, InvalidRecordError } from './recordStorage';

const FORMAT = { version: 1, schema: z.object({ title: z.string() }) };

function setUpRecords() {
  const storage = createFakeStorage();
  const onInvalidRecord = jest.fn();
  return { storage, onInvalidRecord, records: createRecordStorage(storage, onInvalidRecord) };
}

test('reads back a written record', async () => {
  const { records } = setUpRecords();

  await records.writeRecord('a', FORMAT, { title: 'Catbells' });

  expect(await records.readRecord('a', FORMAT)).toEqual({ title: 'Catbells' });
});

test('reads an absent key as null', async () => {
  expect(await setUpRecords().records.readRecord('a', FORMAT)).toBeNull();
});

test('rejects a failed read instead of treating it as absent', async () => {
  const { records, storage } = setUpRecords();
  storage.failures.isReadFailing = true;

  await expect(records.readRecord('a', FORMAT)).rejects.toThrow('read failure');
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a wrong field type', '{"version":1,"data":{"title":7}}'],
  ['a newer version', '{"version":2,"data":{"title":"Catbells"}}'],
])('rejects a record with %s and leaves it stored', async (_description, text) => {
  const { records, storage } = setUpRecords();
  storage.items.set('a', text);

  await expect(records.readRecord('a', FORMAT)).rejects.toThrow(InvalidRecordError);
  expect(storage.items.get('a')).toBe(text);
});

test('reports an invalid record and still reads the others', async () => {
  const { records, storage, onInvalidRecord } = setUpRecords();
  storage.items.set('a', 'damaged');
  await records.writeRecord('b', FORMAT, { title: 'Catbells' });

  expect(await records.readRecords(['a', 'b'], FORMAT)).toEqual([{ title: 'Catbells' }]);
  expect(onInvalidRecord).toHaveBeenCalledWith('a');
});
