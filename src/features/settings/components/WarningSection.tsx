import { range } from 'es-toolkit';
import {
  MAX_LEAD_MINUTES,
  MIN_LEAD_MINUTES,
} from '../../../domain/settings/types';
import { MINUTE_S } from '../../../domain/time/units';
import { NoticeLine } from '../../../shared/components/NoticeLine';
import { StepperRow } from '../../../shared/components/StepperRow';
import { useExternalApps } from '../../../shared/hooks/useExternalApps';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useAppStore } from '../../../store/StoresProvider';
import { SettingsCard } from './SettingsCard';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

const LEAD_STEP_MINUTES = 5;
const LEAD_MINUTES = range(
  MIN_LEAD_MINUTES,
  MAX_LEAD_MINUTES + 1,
  LEAD_STEP_MINUTES,
);

export function WarningSection() {
  const { t, formatDuration } = useFormatter();
  const { leadMinutes, haptics, updateSettings } = useAppStore(
    'settings',
    state => state,
  );
  const permission = useAppStore('location', state => state.permission);
  const requestPermission = useAppStore(
    'location',
    state => state.requestPermission,
  );
  const { openSystemSettings } = useExternalApps();
  return (
    <SettingsSection title={t('settings.warnings.title')}>
      <SettingsCard>
        <StepperRow
          title={t('settings.warnings.leadTime')}
          name={t('settings.warnings.leadTimeName')}
          values={LEAD_MINUTES}
          value={leadMinutes}
          valueText={formatDuration(leadMinutes * MINUTE_S)}
          onChange={value => updateSettings({ leadMinutes: value })}
        />
        <SettingsRow
          title={t('settings.warnings.haptics')}
          detail={t('settings.warnings.hapticsDetail')}
          isOn={haptics}
          onPress={() => updateSettings({ haptics: !haptics })}
        />
        <SettingsRow
          title={t('settings.warnings.location')}
          detail={t(
            permission === 'granted'
              ? 'settings.warnings.locationOn'
              : 'settings.warnings.locationOff',
          )}
          onPress={() =>
            permission === 'undetermined'
              ? requestPermission()
              : openSystemSettings()
          }
        />
      </SettingsCard>
      <NoticeLine
        icon="watch-vibrate"
        text={t('settings.warnings.watchHint')}
      />
    </SettingsSection>
  );
}
