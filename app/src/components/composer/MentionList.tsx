import type { Participant } from '@meeting/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls';
import { ParticipantName } from '@/components/participants/ParticipantName';
import { RADIUS, themedStyles } from '@/theme';

interface Props {
  candidates: Participant[];
  highlighted: Participant | undefined;
  onChoose: (participant: Participant) => void;
}

export function MentionList({ candidates, highlighted, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (candidates.length === 0) return null;
  return (
    <View role="menu" aria-label={t('composer.mentions')} style={styles.list}>
      {candidates.map((participant) => (
        <Touchable
          key={participant.id}
          role="menuitem"
          onPress={() => onChoose(participant)}
          style={[styles.entry, participant === highlighted && styles.highlighted]}
        >
          <ParticipantName participant={participant} variant="detail" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ canvas, line, wash }) => ({
  // It floats, so that it moves no message.
  list: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    marginBottom: 6,
    padding: 4,
    borderWidth: 1,
    borderColor: line,
    borderRadius: RADIUS.panel,
    backgroundColor: canvas,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.25)',
  },
  entry: { paddingHorizontal: 12 },
  highlighted: { backgroundColor: wash },
}));
