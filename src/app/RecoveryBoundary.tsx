import { createContext, type ReactNode, useContext, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/components/Button';
import { Screen } from '../shared/components/Screen';
import { StatusMessage } from '../shared/components/StatusMessage';

const HasRecoveredContext = createContext(false);

/** True once the user has left the recovery screen, which remounts the children. */
export function useHasRecovered(): boolean {
  return useContext(HasRecoveredContext);
}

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
        isFullScreen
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
  const [hasRecovered, setHasRecovered] = useState(false);
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onReset={() => setHasRecovered(true)}
    >
      <HasRecoveredContext value={hasRecovered}>{children}</HasRecoveredContext>
    </ErrorBoundary>
  );
}
