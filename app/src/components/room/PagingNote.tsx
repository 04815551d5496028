import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText, Row } from '@/components/controls';
import { RADIUS, SIZE, themedStyles } from '@/theme';

interface Props {
  text: string;
  onRetry?: () => void;
}

/** Floats over the list, so that it moves no message. */
export function PagingNote({ text, onRetry }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row style={styles.note}>
      <ErrorText>{text}</ErrorText>
      {onRetry && (
        <Button variant="plain" colour="action" label={t('common.retry')} onPress={onRetry} />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  note: {
    position: 'absolute',
    top: 4,
    alignSelf: 'center',
    minHeight: SIZE.target,
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: raised,
  },
}));
