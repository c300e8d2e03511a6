import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { PasswordField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useNativeViews } from '@/contexts/native-views';
import { createThemedStyles } from '@/contexts/theme';

import { FailedPreview } from './preview-states';

function PasswordForm({
  wasRejected,
  onSubmit,
}: {
  wasRejected: boolean;
  onSubmit(password: string): void;
}): ReactElement {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  const [password, setPassword] = useState('');
  const submitPassword = (): void => (password === '' ? undefined : onSubmit(password));
  return (
    <EmptyState
      {...FILE_APPEARANCES.pdf}
      cornerIcon="lock"
      cornerAccent="yellow"
      title={t('lockedTitle')}
      message={t('lockedMessage')}
    >
      <Column gap="md" style={styles.form}>
        <PasswordField
          value={password}
          error={wasRejected && password === '' ? t('wrongPassword') : null}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
        />
        <Button label={t('unlock')} icon="lock-open" isDisabled={password === ''} onPress={submitPassword} />
      </Column>
    </EmptyState>
  );
}

/** The password of a locked document lives only in this component's state. */
export function PdfView({ path }: { path: string }): ReactElement {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  const { PdfPages } = useNativeViews();
  const [password, setPassword] = useState<string>();
  const [errorCode, setErrorCode] = useState<'pdf_locked' | 'file_undecodable'>();
  const [position, setPosition] = useState<{ current: number; total: number }>();

  function tryPassword(newPassword: string): void {
    setPassword(newPassword);
    setErrorCode(undefined);
  }

  if (errorCode === 'file_undecodable') return <FailedPreview path={path} />;
  if (errorCode === 'pdf_locked') return <PasswordForm wasRejected={password !== undefined} onSubmit={tryPassword} />;
  return (
    <>
      <View style={styles.pages}>
        <PdfPages
          path={path}
          password={password}
          onPageChange={(current, total) => setPosition({ current, total })}
          onError={setErrorCode}
        />
      </View>
      <View style={styles.position}>
        {position ? (
          <Text variant="button" color="onSurfaceVariant">
            {t('pagePosition', position)}
          </Text>
        ) : (
          <Spinner />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pages: { flex: 1, paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm, backgroundColor: colors.outlineVariant },
  position: { height: SPACING.xl, alignItems: 'center', justifyContent: 'center' },
  form: { alignSelf: 'stretch' },
}));
