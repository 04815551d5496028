import type { OutcomeType } from '@meeting/core';
import type { IconName } from '@/components/controls';
import type { Colour } from '@/theme';

export const OUTCOME_LOOK: Record<OutcomeType, { icon: IconName; colour: Colour }> = {
  decision: { icon: 'checkmark-circle-outline', colour: 'decision' },
  action: { icon: 'flag-outline', colour: 'action' },
};
