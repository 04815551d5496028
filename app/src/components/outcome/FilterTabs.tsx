import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Text, Touchable } from '@/components/controls';
import { useLayout } from '@/hooks/useLayout';
import { useOutcomeCount } from '@/hooks/useOutcomes';
import { RADIUS, SIZE, themedStyles } from '@/theme';
import { OUTCOME_FILTERS, type OutcomeFilter } from '@/utils/outcomes';

interface Props {
  /** Undefined is All. */
  filter: OutcomeFilter | undefined;
  onChange: (filter: OutcomeFilter | undefined) => void;
}

function Tab({ value, filter, onChange }: Props & { value: Props['filter'] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cramped } = useLayout();
  const { total } = useOutcomeCount(value);
  const chosen = value === filter;
  return (
    <Touchable role="tab" aria-selected={chosen} onPress={() => onChange(value)} style={styles.tab}>
      <Row style={[styles.tile, cramped && styles.narrow, chosen && styles.raised]}>
        <Text centred variant={cramped ? 'caption' : 'small'} colour={chosen ? 'text' : 'quiet'}>
          {value ? `${t(`filters.${value}`)} ${total}` : t('filters.all')}
        </Text>
      </Row>
    </Touchable>
  );
}

/** All four always show: where the counts or the text are large, they take a second line. */
export function FilterTabs(props: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cramped } = useLayout();
  return (
    <Row
      wrap
      gap={0}
      role="tablist"
      aria-label={t('filters.label')}
      style={[styles.tabs, cramped && styles.edgeToEdge]}
    >
      {[undefined, ...OUTCOME_FILTERS].map((value) => (
        <Tab key={value ?? 'all'} value={value} {...props} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  tabs: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.column,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  edgeToEdge: { paddingHorizontal: 0, justifyContent: 'space-evenly' },
  tab: { justifyContent: 'center', backgroundColor: 'transparent' },
  tile: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: RADIUS.control },
  narrow: { paddingHorizontal: 5 },
  raised: { backgroundColor: raised },
}));
