import { screen } from '@testing-library/react-native';
import { Fragment, useEffect } from 'react';
import { View } from 'react-native';

import type { TestPhone } from './testPhone';
import type { MapRendererProps } from '../../src/adapters/MapRenderer';

function FakeMap(props: MapRendererProps) {
  const { markers, onLoad } = props;
  useEffect(() => onLoad(), [onLoad]);
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, element }) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </View>
  );
}

/** Gives `phone` a map that loads at once. */
export function installFakeMap(phone: TestPhone) {
  phone.mapRenderer = FakeMap;
}

/** Returns what the app has asked the visible map to draw. */
export function getMapProps() {
  return screen.getByTestId('map').props as MapRendererProps;
}

export function listMapGeometries(kind: string) {
  return getMapProps()
    .shapes.features.filter(({ properties }) => properties?.kind === kind)
    .map(({ geometry }) => geometry);
}
