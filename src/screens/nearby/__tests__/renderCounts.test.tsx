import {
  advanceTime,
  applyChange,
  pressButtons,
  renderWithTracker,
} from '../../../../test/support/renderApp';
import AppText from '../../../components/AppText';

// Every visible part renders an AppText, so its calls show which parts rendered again.
jest.mock('../../../components/AppText', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../../components/AppText').default),
}));

async function collectRenderedTexts(applyReading: () => Promise<void>) {
  jest.mocked(AppText).mockClear();
  await applyReading();
  return jest.mocked(AppText).mock.calls.map(([{ children }]) => children);
}

async function openFindNearby() {
  const app = await renderWithTracker({ tag: { rssiDbm: -75 } });
  await pressButtons(/^Keys,/, 'Find Nearby');
  return app;
}

it('renders only the heading text for a compass reading', async () => {
  const { phone } = await openFindNearby();

  const texts = await collectRenderedTexts(() => applyChange(() => phone.location.setHeading(90)));

  expect(texts).toEqual(['Facing E · 90°']);
});

it('renders only the distance text for an RSSI reading', async () => {
  const { phone, tag } = await openFindNearby();
  phone.ble.updateTag(tag.hardwareId, { rssiDbm: -71 });

  const texts = await collectRenderedTexts(() => advanceTime(phone, 500));

  expect(texts).toEqual(['≈ 5 m']);
});

it('renders no tracker card for the advertisements of a Nearby tracker', async () => {
  const { phone } = await renderWithTracker({ tag: { dropsLinkOn: 'connect' } });
  await advanceTime(phone, 5000);

  const texts = await collectRenderedTexts(() => advanceTime(phone, 15_000));

  expect(texts).toEqual([]);
});
