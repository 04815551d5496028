import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Column, Text } from '@/components/controls';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGES } from '@/locales';
import { FormScrollView } from '@/platform/keyboard';
import { setPreferences } from '@/stores/preferences';
import { SIZE } from '@/theme';

interface Props {
  title: string;
  body: string;
  children: ReactNode;
}

export function SignInStep({ title, body, children }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const other = language === 'zh' ? 'en' : 'zh';
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <FormScrollView contentContainerStyle={styles.content}>
        <Column gap={16} style={styles.form}>
          <Column style={styles.words}>
            <Text variant="tag" colour="action">
              {t('app.name')}
            </Text>
            <Text role="heading" aria-level={1} variant="title">
              {title}
            </Text>
            <Text colour="quiet">{body}</Text>
          </Column>
          {children}
        </Column>
        <Button
          variant="plain"
          colour="quiet"
          label={LANGUAGES[other]}
          onPress={() => setPreferences({ language: other })}
        />
      </FormScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', gap: 16, padding: 24 },
  form: { flexGrow: 1, justifyContent: 'center', width: '100%', maxWidth: SIZE.form },
  words: { marginBottom: 8 },
});
