import './support/mockDeviceLibraries';

import { Camera, LineLayer, MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { FakeLogger } from '../../../../test/fakes/FakeLogger';
import { createMapRenderer } from '../map/createMapRenderer';
import { flushPromises } from './support/flushPromises';

function buildProps(overrides = {}) {
  return {
    camera: { center: { lat: 51.5, lon: -0.12 }, zoom: 15 },
    cameraAnimationMs: 0,
    shapes: { type: 'FeatureCollection', features: [] },
    markers: [],
    colorScheme: 'dark',
    isInteractive: false,
    bottomInset: 0,
    onLoad: jest.fn(),
    onLoadError: jest.fn(),
    ...overrides,
  };
}

async function renderMap(overrides) {
  const Renderer = createMapRenderer(new FakeLogger());
  render(<Renderer {...buildProps(overrides)} />);
  await act(flushPromises);
  return Renderer;
}

/** The library mounts the map's children after the first layout. */
function emitLayout() {
  const [container] = screen.UNSAFE_getByType(MapView).children;
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 358, height: 220 } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN = 'pk.test';
});

describe('initialization', () => {
  it('returns no renderer without a token', () => {
    process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN = '';

    expect(createMapRenderer(new FakeLogger())).toBeNull();
  });

  it('does not start Mapbox before a map is mounted', () => {
    createMapRenderer(new FakeLogger());

    expect(setAccessToken).not.toHaveBeenCalled();
  });

  it('constructs no native map until the token is set', async () => {
    setAccessToken.mockReturnValueOnce(new Promise(() => undefined));

    await renderMap();

    expect(screen.toJSON()).toBeNull();
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
  });

  it('turns telemetry off', async () => {
    await renderMap();

    expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  it('reports a failure as a load error', async () => {
    setAccessToken.mockRejectedValueOnce(new Error('Invalid token'));
    const onLoadError = jest.fn();

    await renderMap({ onLoadError });

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });
});

describe('map', () => {
  it('draws the shared layers from the shape source', async () => {
    await renderMap();
    emitLayout();

    const layers = screen.UNSAFE_getAllByType(LineLayer).map(({ props }) => props);

    expect(layers.find(({ id }) => id === 'route')).toMatchObject({
      sourceID: 'shapes',
      filter: ['==', ['get', 'kind'], 'route'],
      style: { lineCap: 'round', lineColor: ['get', 'color'] },
    });
  });

  it('sends no new camera position for equal values', async () => {
    const Renderer = await renderMap();
    emitLayout();
    const { centerCoordinate } = screen.UNSAFE_getByType(Camera.type).props;

    screen.rerender(<Renderer {...buildProps()} />);

    expect(centerCoordinate).toEqual([-0.12, 51.5]);
    expect(screen.UNSAFE_getByType(Camera.type).props.centerCoordinate).toBe(centerCoordinate);
  });

  it('keeps the control in a marker tappable', async () => {
    const onPress = jest.fn();
    const element = <Pressable role="button" aria-label="Keys" onPress={onPress} />;
    await renderMap({ markers: [{ id: 'keys', position: { lat: 51.5, lon: -0.12 }, element }] });
    emitLayout();

    fireEvent.press(screen.getByRole('button', { name: 'Keys' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports the position of a press', async () => {
    const onPress = jest.fn();
    await renderMap({ onPress });

    fireEvent.press(screen.UNSAFE_getByType(MapView), { geometry: { coordinates: [-0.12, 51.5] } });

    expect(onPress).toHaveBeenCalledWith({ lat: 51.5, lon: -0.12 });
  });

  it.each([true, false])(
    'takes drags from a scroll view if isInteractive (%p)',
    async (isInteractive) => {
      await renderMap({ isInteractive });

      expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
        scrollEnabled: isInteractive,
        requestDisallowInterceptTouchEvent: isInteractive,
      });
    },
  );
});
