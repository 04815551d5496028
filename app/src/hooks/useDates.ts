import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { dateWording, type DateWording } from '@/utils/dates';

export const useToday = (): string => useClock((clock) => clock.today);

export function useDates(): DateWording {
  const { t, i18n } = useTranslation();
  return dateWording(i18n.language, t, useToday());
}
