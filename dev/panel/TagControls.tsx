import { useEffect, useState, type ReactElement } from 'react';

import { Chip, ChipRow, PanelSection } from './PanelControls';
import type { Services } from '../../src/services/createServices';
import type { SimulatedTag } from '../simulator/simulatedTags';
import type { Simulator } from '../simulator/Simulator';

const DISTANCES_M = [1, 3, 8, 20, 70];
const BATTERY_LEVELS_PCT = [100, 50, 12];

export default function TagControls({ simulator }: { simulator: Simulator }): ReactElement | null {
  const { ble, location } = simulator.phone;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    // The app shows a startup failure itself.
    simulator.loader.loadServices().then(setServices, console.debug);
  }, [simulator]);

  const tag = simulator.state.tags[selectedIndex];
  if (!tag) return null;
  const { hardwareId, isPoweredOn, dropsLinkOn, batteryPct, hasButton } = ble.getTag(
    tag.hardware.hardwareId,
  );

  const getTagLabel = ({ hardware }: SimulatedTag): string => {
    const { name, alertLevel } = ble.getTag(hardware.hardwareId);
    const trackerName = services?.trackerCache.findByHardwareId(hardware.hardwareId)?.name;
    return `${trackerName ?? name}${alertLevel > 0 ? ' ♪ ringing' : ''}`;
  };
  const pressButtonTwice = (): void => {
    ble.pressButton(hardwareId);
    simulator.phone.clock.startHardwareTimer(300, () => ble.pressButton(hardwareId));
  };

  return (
    <PanelSection title="Tags">
      <ChipRow label="Tag">
        {simulator.state.tags.map((candidate, index) => (
          <Chip
            key={index}
            label={getTagLabel(candidate)}
            isOn={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </ChipRow>
      <ChipRow label="State">
        <Chip
          label="Power"
          isOn={isPoweredOn}
          onPress={() => simulator.updateHardware(tag, { isPoweredOn: !isPoweredOn })}
        />
        <Chip
          label="Carried"
          isOn={!tag.fixedPosition}
          onPress={() =>
            simulator.moveTag(tag, { fixedPosition: tag.fixedPosition ? null : location.position })
          }
        />
        <Chip
          label="Pairing fails"
          isOn={dropsLinkOn !== null}
          onPress={() =>
            simulator.updateHardware(tag, { dropsLinkOn: dropsLinkOn ? null : 'connect' })
          }
        />
        {hasButton && <Chip label="Double press" onPress={pressButtonTwice} />}
      </ChipRow>
      <ChipRow label="Distance">
        <Chip
          label="Auto"
          isOn={tag.distanceM === 'wandering'}
          onPress={() => simulator.moveTag(tag, { distanceM: 'wandering' })}
        />
        {DISTANCES_M.map((distanceM) => (
          <Chip
            key={distanceM}
            label={`${distanceM} m`}
            isOn={tag.distanceM === distanceM}
            onPress={() => simulator.moveTag(tag, { distanceM })}
          />
        ))}
      </ChipRow>
      {batteryPct !== null && (
        <ChipRow label="Battery">
          {BATTERY_LEVELS_PCT.map((levelPct) => (
            <Chip
              key={levelPct}
              label={`${levelPct}%`}
              isOn={batteryPct === levelPct}
              onPress={() => {
                // Changing the cell drops the link, and the app reads the level when it reconnects.
                simulator.updateHardware(tag, { batteryPct: levelPct });
                ble.dropLink(hardwareId);
              }}
            />
          ))}
        </ChipRow>
      )}
    </PanelSection>
  );
}
