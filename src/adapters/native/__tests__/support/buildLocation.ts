export function buildLocation({ timestamp = 0, accuracy = 20 } = {}) {
  return { timestamp, coords: { latitude: 51.5, longitude: -0.12, accuracy } };
}
