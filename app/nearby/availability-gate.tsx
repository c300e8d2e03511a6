import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { useRuntime } from '@/contexts/runtime';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useRunAction } from '@/hooks/use-run-action';
import type { PermissionStatus } from '@/lib/services/core/app-environment';
import type { WifiDirectAvailability } from '@/lib/services/nearby/wifi-direct';

type Obstacle = Exclude<WifiDirectAvailability, 'ready'>;

const CORNER_ICONS = {
  needs_permission: 'lock',
  needs_location_permission: 'location-on',
  wifi_off: 'wifi-off',
  location_off: 'location-off',
  unsupported: 'block',
} as const;

/** Explains what Wi-Fi Direct lacks, and offers the step that provides it. */
export function AvailabilityGate({ availability }: { availability: Obstacle }): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const { wifiDirect, appEnvironment } = useRuntime().services;
  const navigation = useStackNavigation();
  const runAction = useRunAction();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  const createAction = (label: string, action: () => Promise<unknown>): ButtonProps => ({
    label,
    onPress: () => runAction(action),
  });
  const permissionAction =
    permission === 'blocked'
      ? createAction(t('common:openSettings'), () => appEnvironment.openAppSettings())
      : createAction(t('common:allow'), async () => setPermission(await wifiDirect.requestPermission()));
  const actions: Record<Obstacle, ButtonProps> = {
    needs_permission: permissionAction,
    needs_location_permission: permissionAction,
    wifi_off: createAction(t('turnOnWifi'), () => wifiDirect.openSystemSetting('wifi')),
    location_off: createAction(t('turnOnLocation'), () => wifiDirect.openSystemSetting('location')),
    unsupported: { label: t('common:close'), onPress: navigation.goBack },
  };
  const isRefused = actions[availability] === permissionAction && (permission === 'denied' || permission === 'blocked');
  return (
    <EmptyState
      icon="wifi-tethering"
      accent="cyan"
      cornerIcon={CORNER_ICONS[availability]}
      cornerAccent="yellow"
      title={t(`gateTitle_${availability}`)}
      message={t(`gateMessage_${availability}`)}
      action={actions[availability]}
    >
      {isRefused && (
        <Column style={{ alignSelf: 'stretch' }}>
          <Notice icon="info" text={t('permissionRefused')} />
        </Column>
      )}
    </EmptyState>
  );
}
