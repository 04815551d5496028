import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { ErrorText } from './ErrorText';
import type { IconName } from './Icon';
import { Row } from './layout';
import { Section } from './Section';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string | null;
  /** Shown between the label and the chips. */
  lead?: ReactNode;
  /** Shown after the last chip. */
  children?: ReactNode;
}

/** A labelled row of chips, of which one can be chosen. */
export function Choice<Value extends string | null>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange, error, lead, children } = props;
  return (
    <Section title={label}>
      {lead}
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </Row>
      <ErrorText>{error}</ErrorText>
    </Section>
  );
}
