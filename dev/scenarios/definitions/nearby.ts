import type { Scenario } from '@/dev/scenarios/scenario';
import type { NearbyStandIns } from '@/dev/stand-ins/nearby';
import type { WifiDirectAvailability } from '@/lib/services/nearby/wifi-direct';

function createAvailabilityScenario(availability: WifiDirectAvailability): Scenario {
  return ({ services }) => services.wifiDirect.setAvailability(availability);
}

function createSecondPhoneScenario(behavior: NearbyStandIns['wifiDirect']['secondPhone']['behavior']): Scenario {
  return ({ services }) => {
    services.wifiDirect.secondPhone.behavior = behavior;
  };
}

export const SCENARIOS: Record<string, Scenario> = {
  'nearby-permission': createAvailabilityScenario('needs_permission'),
  'nearby-wifi-off': createAvailabilityScenario('wifi_off'),
  'nearby-no-peer': createSecondPhoneScenario('absent'),
  'nearby-peer-accepts': createSecondPhoneScenario('accept'),
  'nearby-peer-declines': createSecondPhoneScenario('decline'),
  'nearby-peer-waits': createSecondPhoneScenario('ignore'),
};
