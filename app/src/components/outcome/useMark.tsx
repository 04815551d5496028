import type { Message, OutcomeType } from '@meeting/core';
import { useRoomSheet } from '@/components/room/RoomScope';
import { useMarking } from '@/hooks/useMarking';
import type { Task } from '@/hooks/useTask';
import { passFocusOn } from '@/platform/focus';
import { OutcomeSheet } from './OutcomeSheet';

/** A decision takes one press. An action item needs an assignee, so it opens the sheet. */
export function useMark(message: Message, task: Task): (type: OutcomeType) => void {
  const openSheet = useRoomSheet();
  const { markDecision } = useMarking(message);
  return (type) => {
    if (type === 'action') return openSheet(<OutcomeSheet message={message} initialType={type} />);
    passFocusOn();
    task.run(markDecision, { name: type });
  };
}
