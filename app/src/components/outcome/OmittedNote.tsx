import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/controls';
import { useOutcomeCount } from '@/hooks/useOutcomes';
import type { OutcomeFilter } from '@/utils/outcomes';

/** Says so where the device's cache had no space for all of a list. */
export function OmittedNote({ filter }: { filter?: OutcomeFilter }): ReactNode {
  const { t } = useTranslation();
  const { total, listed, isWhole } = useOutcomeCount(filter);
  return isWhole ? null : <Notice text={t('filters.omitted', { listed, total })} />;
}
