import withBackupExclusion from '../withBackupExclusion';

const LAUNCH_RETURN =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

async function applyPlugin(contents) {
  const { mods } = withBackupExclusion({ name: 'Tagfinch', slug: 'tagfinch' });
  const { modResults } = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

it('excludes Documents before the launch method returns', async () => {
  expect(await applyPlugin(LAUNCH_RETURN)).toMatch(/isExcludedFromBackup = true.*return super/s);
});

it('changes nothing on a second prebuild', async () => {
  const contents = await applyPlugin(LAUNCH_RETURN);

  expect(await applyPlugin(contents)).toBe(contents);
});

it('fails when the launch method is missing', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
