import { TEXT_RULES, findTextProblem, type TextField } from '@meeting/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** A blank field is a problem only once it is `required`: nobody is scolded before they type. */
export function useTextProblem(field: TextField, text: string, required: boolean): string | null {
  const { t } = useTranslation();
  const problem = findTextProblem(field, text);
  if (problem === null || (problem === 'blank' && !required)) return null;
  return t(`problems.${problem}`, { max: TEXT_RULES[field].max });
}

interface TextFieldState {
  value: string;
  onChangeText: (text: string) => void;
  error: string | null;
  /** Whether the text can be sent. If not, `error` now says why. */
  check: () => boolean;
}

/** A field held to the same rule as on the server. It follows `initial` until it is edited. */
export function useTextField(
  field: TextField,
  { initial = '', optional = false } = {},
): TextFieldState {
  const [value = initial, setValue] = useState<string>();
  const [checked, setChecked] = useState(false);
  return {
    value,
    error: useTextProblem(field, value, checked && !optional),
    onChangeText(text) {
      setValue(text);
      setChecked(false);
    },
    check() {
      setChecked(true);
      const problem = findTextProblem(field, value);
      return problem === null || (optional && problem === 'blank');
    },
  };
}
