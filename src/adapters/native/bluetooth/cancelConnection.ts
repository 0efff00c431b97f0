import type { BleManager } from 'react-native-ble-plx';

/** Closes the link or cancels the connect to `hardwareId`. Rejects only if a link remains. */
export async function cancelConnection(manager: BleManager, hardwareId: string): Promise<void> {
  // On Android the library makes this call before each connect. Repeating it here keeps the
  // cancellation from overtaking a connect that has just been requested.
  await manager.isDeviceConnected(hardwareId);
  try {
    await manager.cancelDeviceConnection(hardwareId);
  } catch (error) {
    // iOS rejects after it has cancelled a pending connect, and Android when there is no link.
    if (await manager.isDeviceConnected(hardwareId)) throw error;
  }
}
