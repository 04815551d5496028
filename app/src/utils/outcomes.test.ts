import { expect, it } from 'vitest';
import { groupByAgenda, groupByAssignee, isOverdue } from './outcomes';

const action = (id, agendaItemId, dueDate = null, assigneeParticipantId = null) => ({
  id,
  agendaItemId,
  outcome: { dueDate, assigneeParticipantId },
});

it('groups in agenda order, with the outcomes of a deleted item last', () => {
  const agenda = [{ id: 'scope' }, { id: 'empty' }, { id: 'date' }];
  const marked = [action('1', 'deleted'), action('2', 'date'), action('3', 'scope')];
  const groups = groupByAgenda(marked, agenda).map(({ item, messages }) => [
    item?.id,
    messages[0].id,
  ]);
  expect(groups).toEqual([
    ['scope', '3'],
    ['date', '2'],
    [undefined, '1'],
  ]);
});

it('orders assignees and their actions by due date, with the undated last', () => {
  const actions = [
    action('1', null, null, 'a'),
    action('2', null, '2027-03-06', 'a'),
    action('3', null, '2027-02-01', 'b'),
  ];
  expect(groupByAssignee(actions)).toMatchObject([
    ['b', [{ id: '3' }]],
    ['a', [{ id: '2' }, { id: '1' }]],
  ]);
});

it('counts an open action as overdue from the day after it is due', () => {
  const outcome = { dueDate: '2027-03-06', done: false };
  expect(isOverdue(outcome, '2027-03-06')).toBe(false);
  expect(isOverdue(outcome, '2027-03-07')).toBe(true);
  expect(isOverdue({ ...outcome, done: true }, '2027-03-07')).toBe(false);
});
