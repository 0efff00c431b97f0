import { bleModule, connectTag } from './support/bleSetup';
import { flushPromises } from './support/flushPromises';

const BUTTON_TAG = { 'ffe0/ffe1': { isNotifiable: true } };
const WRITABLE = { isWritableWithResponse: true };

describe('capabilities', () => {
  it.each([
    [{ '1802/2a06': WRITABLE }, true],
    [{ '1803/2a06': WRITABLE }, false],
  ])('reads hasImmediateAlert of %j as %p', async (characteristics, expected) => {
    const { link } = await connectTag(characteristics);

    expect(link.hasImmediateAlert).toBe(expected);
  });

  it.each([
    [BUTTON_TAG, true],
    [{ 'ffe0/ffe1': { isNotifiable: false } }, false],
    [{}, false],
  ])('reads hasButton of %j as %p', async (characteristics, expected) => {
    const { link } = await connectTag(characteristics);

    expect(link.hasButton).toBe(expected);
  });
});

describe('reads', () => {
  it.each(['readBatteryPct', 'readSerial', 'readFirmware'])(
    '%s returns null for a missing characteristic',
    async (methodName) => {
      const { link } = await connectTag({});

      expect(await link[methodName]()).toBeNull();
    },
  );

  it.each([
    [[0], 0],
    [[100], 100],
    [[255], null],
    [[], null],
  ])('reads the battery bytes %j as %p', async (value, expectedPct) => {
    const { link } = await connectTag({ '180f/2a19': { isReadable: true, value } });

    expect(await link.readBatteryPct()).toBe(expectedPct);
  });

  it.each([
    ['readSerial', '180a/2a25'],
    ['readFirmware', '180a/2a26'],
  ])('%s decodes padded UTF-8 from %s', async (methodName, id) => {
    const { link } = await connectTag({ [id]: { isReadable: true, value: '版本 1.2 \0\0' } });

    expect(await link[methodName]()).toBe('版本 1.2');
  });

  it.each([-59, 127])('returns RSSI %d unchanged', async (rssi) => {
    const { link } = await connectTag();
    bleModule.readRSSIForDevice.mockResolvedValue({ rssi });

    expect(await link.readRssiDbm()).toBe(rssi);
  });
});

describe('writeAlertLevel', () => {
  it.each([
    [2, 'Ag=='],
    [0, 'AA=='],
  ])('writes level %d as %s without response', async (level, value) => {
    const { link } = await connectTag({
      '1802/2a06': { ...WRITABLE, isWritableWithoutResponse: true },
    });

    await link.writeAlertLevel(level);

    expect(bleModule.writes).toEqual([{ id: '1802/2a06', value, hasResponse: false }]);
  });

  it('writes with response when the tag offers nothing else', async () => {
    const { link } = await connectTag({ '1802/2a06': WRITABLE });

    await link.writeAlertLevel(2);

    expect(bleModule.writes).toEqual([{ id: '1802/2a06', value: 'Ag==', hasResponse: true }]);
  });

  it('rejects without the Immediate Alert service', async () => {
    const { link } = await connectTag({});

    await expect(link.writeAlertLevel(2)).rejects.toThrow('needs the Immediate Alert service');
  });
});

describe('disableLinkLossAlert', () => {
  const VENDOR_SETTING = { ...WRITABLE, description: 'Set LinkLost Alert' };

  it.each([
    ['1803/2a06', WRITABLE],
    ['ffe0/ffe2', VENDOR_SETTING],
  ])('writes 0 to %s with response', async (id, properties) => {
    const { link } = await connectTag({ [id]: properties });

    await link.disableLinkLossAlert();

    expect(bleModule.writes).toEqual([{ id, value: 'AA==', hasResponse: true }]);
  });

  it.each(['Buzzer', undefined])('skips a vendor setting described as %p', async (description) => {
    const { link } = await connectTag({ 'ffe0/ffe2': { ...WRITABLE, description } });

    await link.disableLinkLossAlert();

    expect(bleModule.writes).toEqual([]);
  });

  it('writes the vendor setting although the standard write fails', async () => {
    const { link } = await connectTag({
      '1803/2a06': { ...WRITABLE, rejectsWrites: true },
      'ffe0/ffe2': VENDOR_SETTING,
    });

    await expect(link.disableLinkLossAlert()).rejects.toThrow();
    await flushPromises();

    expect(bleModule.writes).toEqual([{ id: 'ffe0/ffe2', value: 'AA==', hasResponse: true }]);
  });
});

it('reports each button press', async () => {
  const { listener } = await connectTag(BUTTON_TAG);

  bleModule.emitButtonPress();
  bleModule.emitButtonPress();

  expect(listener.onButtonPress).toHaveBeenCalledTimes(2);
});
