import type { Invite } from '@meeting/core';
import { useTranslation } from 'react-i18next';
import { useDates } from '@/hooks/useDates';

export function useInviteWording(): (invite: Invite) => { name: string; facts: string } {
  const { t } = useTranslation();
  const dates = useDates();
  return ({ agentName, singleUse, uses, createdAt, expiresAt }) => ({
    name: agentName ?? (singleUse ? t('invites.forOne') : t('invites.forAnyone')),
    facts: [
      uses > 0 ? t('invites.uses', { uses }) : t('invites.unused'),
      t('invites.made', { date: dates.date(createdAt), time: dates.time(createdAt) }),
      expiresAt && t('invites.ends', { date: dates.date(expiresAt) }),
    ]
      .filter(Boolean)
      .join(' · '),
  });
}
