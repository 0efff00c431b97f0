import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { Chip, ChipRow, PanelSection } from './PanelControls';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import type { Simulator } from '../simulator/Simulator';
import { BLOCK_SIZE_M, HOME } from '../town/townLayout';

const DESTINATIONS = [
  { label: 'Home', column: HOME.column },
  { label: 'Cafe', column: -3.5 },
  { label: 'Station', column: -7.4 },
];
const PERMISSIONS = [
  { label: 'Bluetooth access', kind: 'bluetooth' },
  { label: 'Location access', kind: 'location' },
  { label: 'Always', kind: 'backgroundLocation' },
  { label: 'Notifications', kind: 'notifications' },
] as const;
const TIME_STEPS = [
  { label: '+1 min', durationMs: MINUTE_MS },
  { label: '+5 min', durationMs: 5 * MINUTE_MS },
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
];

export default function PhoneControls({ simulator }: { simulator: Simulator }): ReactElement {
  const { ble, clock, location, network } = simulator.phone;
  const { permissions, phoneColumn } = simulator.state;
  const distanceFromHomeM = Math.round(Math.abs(phoneColumn - HOME.column) * BLOCK_SIZE_M);
  return (
    <PanelSection
      title={`Phone · ${dayjs(clock.getNowMs()).format('ddd HH:mm')} · ${distanceFromHomeM} m from home`}
    >
      <ChipRow label="Walk to">
        {DESTINATIONS.map(({ label, column }) => (
          <Chip
            key={label}
            label={label}
            isOn={phoneColumn === column}
            onPress={() => simulator.walkToColumn(column)}
          />
        ))}
        <Chip
          label="Turn 45°"
          onPress={() => location.setHeading((location.headingDegrees + 45) % 360)}
        />
      </ChipRow>
      <ChipRow label="Switches">
        <Chip
          label="Bluetooth"
          isOn={ble.state === 'on'}
          onPress={() => ble.setState(ble.state === 'on' ? 'off' : 'on')}
        />
        <Chip
          label="Network"
          isOn={network.isOnline}
          onPress={() => network.setOnline(!network.isOnline)}
        />
        <Chip
          label="Location"
          isOn={permissions.isLocationServiceOn}
          onPress={() =>
            simulator.updatePermissions({ isLocationServiceOn: !permissions.isLocationServiceOn })
          }
        />
      </ChipRow>
      <ChipRow label="Allowed">
        {PERMISSIONS.map(({ label, kind }) => {
          const isGranted = permissions[kind] === 'granted';
          return (
            <Chip
              key={kind}
              label={label}
              isOn={isGranted}
              onPress={() =>
                simulator.updatePermissions({ [kind]: isGranted ? 'requestable' : 'granted' })
              }
            />
          );
        })}
        <Chip
          label="Precise"
          isOn={permissions.isLocationPrecise}
          onPress={() =>
            simulator.updatePermissions({ isLocationPrecise: !permissions.isLocationPrecise })
          }
        />
      </ChipRow>
      <ChipRow label="Clock">
        {TIME_STEPS.map(({ label, durationMs }) => (
          <Chip key={label} label={label} onPress={() => simulator.skipTime(durationMs)} />
        ))}
      </ChipRow>
    </PanelSection>
  );
}
