import type { Adapters } from '../adapters/Adapters';
import type { DistanceUnits } from '../utils/units';
import { AlertService } from './alerts/AlertService';
import { BackInRangeRule } from './alerts/BackInRangeRule';
import { LeftBehindRule } from './alerts/LeftBehindRule';
import { LowBatteryRule } from './alerts/LowBatteryRule';
import { NotificationSender } from './alerts/NotificationSender';
import { OutOfRangeRule } from './alerts/OutOfRangeRule';
import { RingPhoneRule } from './alerts/RingPhoneRule';
import { SeparationMonitor } from './alerts/SeparationMonitor';
import { AreaService } from './areas/AreaService';
import { BatteryMonitor } from './bluetooth/BatteryMonitor';
import { ConnectionManager } from './bluetooth/ConnectionManager';
import { DiscoverySession } from './bluetooth/DiscoverySession';
import { PairingService } from './bluetooth/PairingService';
import { PresenceMonitor } from './bluetooth/PresenceMonitor';
import { ScanCoordinator } from './bluetooth/ScanCoordinator';
import { SoundController } from './bluetooth/SoundController';
import { AddressResolver } from './geocoding/AddressResolver';
import { LocationUpdates } from './location/LocationUpdates';
import { PositionService } from './location/PositionService';
import { PhoneService } from './phone/PhoneService';
import { ProximitySession } from './proximity/ProximitySession';
import { createServiceContext, type ServiceContext } from './runtime/ServiceContext';
import { loadPreferences, SettingsService } from './settings/SettingsService';
import { TrackerCache } from './trackers/TrackerCache';
import { TrackerService } from './trackers/TrackerService';
import { BackgroundTask } from './tracking/BackgroundTask';
import { HistoryService } from './tracking/HistoryService';
import { LocationRecorder } from './tracking/LocationRecorder';
import { RecordWriter } from './tracking/RecordWriter';
import { RetentionService } from './tracking/RetentionService';

export interface Services extends ServiceContext {
  alerts: AlertService;
  areas: AreaService;
  backgroundTask: BackgroundTask;
  connections: ConnectionManager;
  history: HistoryService;
  pairing: PairingService;
  phoneService: PhoneService;
  position: PositionService;
  retention: RetentionService;
  settings: SettingsService;
  sound: SoundController;
  trackerCache: TrackerCache;
  trackers: TrackerService;
  createDiscoverySession(): DiscoverySession;
  createProximitySession(trackerId: string, units: DistanceUnits): ProximitySession;
}

/** Opens the database, wires the services together and starts them. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const context = await createServiceContext(adapters);
  const settings = new SettingsService(context, await loadPreferences(adapters.keyValueStorage));
  const phoneService = new PhoneService(context);
  const trackerCache = new TrackerCache(context);
  const scans = new ScanCoordinator(context);
  const connections = new ConnectionManager(context, trackerCache);
  const sound = new SoundController(context, connections);
  const position = new PositionService(context);
  const locationUpdates = new LocationUpdates(context, trackerCache, position);
  const notifications = new NotificationSender(context);
  const alerts = new AlertService(context, notifications);
  const leftBehindRule = new LeftBehindRule(context, alerts, locationUpdates);
  const outOfRangeRule = new OutOfRangeRule(context, alerts, notifications);
  const separations = new SeparationMonitor(context, position, {
    left_behind: leftBehindRule,
    out_of_range: outOfRangeRule,
  });

  // Listeners run in this order. `trackerCache` is first, so the others read current rows.
  // The alert rules follow, so their state exists when the same event causes a record.
  const subscribers = [
    trackerCache,
    separations,
    leftBehindRule,
    outOfRangeRule,
    new BackInRangeRule(context, alerts),
    new LowBatteryRule(context, alerts),
    new RingPhoneRule(context, alerts),
    scans,
    connections,
    new PresenceMonitor(context, trackerCache, scans),
    new BatteryMonitor(context, trackerCache, connections),
    sound,
    locationUpdates,
    new LocationRecorder(context, position, locationUpdates, new RecordWriter(context, alerts)),
    new AddressResolver(context),
  ];
  for (const subscriber of subscribers) subscriber.subscribeToEvents();
  separations.restoreSeparations();
  phoneService.startMonitoring();

  return {
    ...context,
    alerts,
    areas: new AreaService(context, position),
    backgroundTask: new BackgroundTask(context, position, scans, alerts),
    connections,
    history: new HistoryService(context),
    pairing: new PairingService(context, connections),
    phoneService,
    position,
    retention: new RetentionService(context),
    settings,
    sound,
    trackerCache,
    trackers: new TrackerService(context, sound),
    createDiscoverySession: () => new DiscoverySession(context, scans),
    createProximitySession: (trackerId, units) =>
      new ProximitySession(context, scans, connections, trackerId, units),
  };
}
