import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/components/Button';
import { Screen } from '../shared/components/Screen';
import { StatusMessage } from '../shared/components/StatusMessage';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen
      header={null}
      footer={
        <Button
          label={t('common.crash.action')}
          onPress={() => resetErrorBoundary()}
        />
      }
    >
      <StatusMessage
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}

interface RecoveryBoundaryProps {
  children: ReactNode;
}

/** Catches render errors. The stores live outside React, so they keep their state. */
export function RecoveryBoundary({ children }: RecoveryBoundaryProps) {
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>
  );
}
