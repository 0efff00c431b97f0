import { bleModule, connectTag, createBleAdapter, createLinkListener } from './support/bleSetup';
import { HARDWARE_ID } from './support/FakeBleModule';
import { flushPromises } from './support/flushPromises';

describe('connectTag', () => {
  it.each([
    ['direct', { timeout: 12_000 }],
    ['pending', { autoConnect: true }],
  ])('makes a %s connect with %j', async (mode, expectedOptions) => {
    await createBleAdapter().connectTag(HARDWARE_ID, mode, createLinkListener());

    expect(bleModule.connectOptions).toEqual([expectedOptions]);
  });

  it('retries GATT status 133 while timers are frozen', async () => {
    bleModule.connectFailures = [133, 133];

    await connectTag();

    expect(bleModule.isConnected).toBe(true);
  });

  it.each([[[133, 133, 133]], [[8]]])('rejects after the GATT statuses %j', async (statuses) => {
    bleModule.connectFailures = [...statuses];

    await expect(connectTag()).rejects.toMatchObject({ androidErrorCode: statuses[0] });
  });

  it('closes the link when discovery fails', async () => {
    bleModule.onDiscovery.mockRejectedValue(new Error('Discovery timed out'));

    await expect(connectTag()).rejects.toMatchObject({ reason: 'Discovery timed out' });

    expect(bleModule.isConnected).toBe(false);
  });

  it('rejects when the link drops during a discovery that never settles', async () => {
    bleModule.onDiscovery.mockImplementation(() => new Promise(() => bleModule.emitDisconnect()));

    await expect(connectTag()).rejects.toThrow('The link was lost during setup');
  });

  it('discovers the services again on each connection', async () => {
    const { adapter, listener } = await connectTag();
    bleModule.emitDisconnect();

    await adapter.connectTag(HARDWARE_ID, 'pending', listener);

    expect(bleModule.onDiscovery).toHaveBeenCalledTimes(2);
  });
});

describe('link loss', () => {
  it('is reported once', async () => {
    const { listener } = await connectTag();

    bleModule.emitDisconnect();
    bleModule.emitDisconnect();
    await flushPromises();

    expect(listener.onLinkLoss).toHaveBeenCalledTimes(1);
  });

  it('is not reported for the disconnect event of a failed connect', async () => {
    bleModule.connectFailures = [8];
    const listener = createLinkListener();

    await expect(createBleAdapter().connectTag(HARDWARE_ID, 'direct', listener)).rejects.toThrow();
    await flushPromises();

    expect(listener.onLinkLoss).not.toHaveBeenCalled();
  });

  it('is not reported for disconnectTag', async () => {
    const { adapter, listener } = await connectTag();

    await adapter.disconnectTag(HARDWARE_ID);
    await flushPromises();

    expect(listener.onLinkLoss).not.toHaveBeenCalled();
  });

  it.each(['PoweredOff', 'Resetting'])('is not reported ahead of the state %s', async (state) => {
    const { listener } = await connectTag();

    bleModule.bluetoothState = state;
    bleModule.emitDisconnect();
    await flushPromises();

    expect(listener.onLinkLoss).not.toHaveBeenCalled();
  });
});

describe('disconnectTag', () => {
  function startPendingConnect() {
    bleModule.isInRange = false;
    const adapter = createBleAdapter();
    const onRejection = jest.fn();
    adapter.connectTag(HARDWARE_ID, 'pending', createLinkListener()).catch(onRejection);
    return { adapter, onRejection };
  }

  it('closes a link', async () => {
    const { adapter } = await connectTag();

    await adapter.disconnectTag(HARDWARE_ID);

    expect(bleModule.isConnected).toBe(false);
  });

  it('closes a restored link that was never adopted', async () => {
    bleModule.isConnected = true;

    await createBleAdapter().disconnectTag(HARDWARE_ID);

    expect(bleModule.isConnected).toBe(false);
  });

  it('makes a pending connect reject', async () => {
    const { adapter, onRejection } = startPendingConnect();
    await flushPromises();

    await adapter.disconnectTag(HARDWARE_ID);

    expect(onRejection).toHaveBeenCalledWith(new Error('The connect was cancelled'));
  });

  it('cancels a connect that was requested in the same tick', async () => {
    const { adapter } = startPendingConnect();

    await adapter.disconnectTag(HARDWARE_ID);
    await flushPromises();

    expect(bleModule.rejectPendingConnect).toBeNull();
  });

  it('resolves when the link is already lost', async () => {
    const { adapter } = await connectTag();
    bleModule.emitDisconnect();

    await expect(adapter.disconnectTag(HARDWARE_ID)).resolves.toBeUndefined();
  });
});

describe('adoptLink', () => {
  it('returns null, without connecting, when the system holds no link', async () => {
    const link = await createBleAdapter().adoptLink(HARDWARE_ID, createLinkListener());

    expect(link).toBeNull();
    expect(bleModule.connectOptions).toEqual([]);
  });

  it('takes over a restored link without connecting again', async () => {
    bleModule.isConnected = true;

    const link = await createBleAdapter().adoptLink(HARDWARE_ID, createLinkListener());

    expect(link.hasImmediateAlert).toBe(true);
    expect(bleModule.connectOptions).toEqual([]);
  });

  it('reports the loss of a restored link', async () => {
    bleModule.isConnected = true;
    const listener = createLinkListener();
    await createBleAdapter().adoptLink(HARDWARE_ID, listener);

    bleModule.emitDisconnect();
    await flushPromises();

    expect(listener.onLinkLoss).toHaveBeenCalledTimes(1);
  });
});
