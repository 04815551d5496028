import { DELETED_USER, type Participant } from '@meeting/core';
import type { TFunction } from 'i18next';

/** The server words an erased account's name in English. */
export function shownName(participant: Participant | undefined, t: TFunction): string {
  const isErased = participant?.name === DELETED_USER && participant.state !== 'active';
  return isErased ? t('common.deletedUser') : (participant?.name ?? '');
}
