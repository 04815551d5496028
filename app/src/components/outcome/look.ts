import type { OutcomeType } from '@meeting/core';
import type { IconName } from '@/components/controls';
import { scaled, type Colour } from '@/theme';

/** As tall as the line of text that it starts. */
export const MARK_SIZE = scaled(18);

export const OUTCOME_LOOK: Record<OutcomeType, { icon: IconName; colour: Colour }> = {
  decision: { icon: 'checkmark-circle-outline', colour: 'decision' },
  action: { icon: 'flag-outline', colour: 'action' },
};
