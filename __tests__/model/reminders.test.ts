import {
  createReminderFormSchema,
  listReminderEntries,
  MAX_REMINDER_LABEL_LENGTH,
} from '../../src/model/reminders';

const NOW_MS = Date.parse('2027-01-15T09:00:00Z');

function createReminder(time, savedGateId = 'gate') {
  return {id: time, savedGateId, fireAt: `2027-01-15T${time}:00Z`};
}

function listReminderIds(reminders) {
  return listReminderEntries(reminders, [{id: 'gate'}], NOW_MS).map(
    ({reminder}) => reminder.id,
  );
}

describe('listReminderEntries', () => {
  it('lists upcoming reminders soonest first, then past ones latest first', () => {
    const reminders = ['07:00', '15:00', '08:59', '12:00'].map(time =>
      createReminder(time),
    );

    expect(listReminderIds(reminders)).toEqual([
      '12:00',
      '15:00',
      '08:59',
      '07:00',
    ]);
  });

  it('omits a reminder whose gate is gone', () => {
    expect(listReminderIds([createReminder('12:00', 'deleted')])).toEqual([]);
  });
});

describe('createReminderFormSchema', () => {
  const schema = createReminderFormSchema(() => NOW_MS);
  const draft = {savedGateId: 'gate', fireAt: new Date(NOW_MS + 1), label: ''};

  it('collapses the whitespace of the label', () => {
    expect(schema.parse({...draft, label: ' Meet \n the  group '}).label).toBe(
      'Meet the group',
    );
  });

  it.each([
    ['no time', {fireAt: null}],
    ['the current time', {fireAt: new Date(NOW_MS)}],
    [
      'a label over the limit',
      {label: 'x'.repeat(MAX_REMINDER_LABEL_LENGTH + 1)},
    ],
  ])('rejects %s', (_description, overrides) => {
    expect(schema.safeParse({...draft, ...overrides}).success).toBe(false);
  });
});
