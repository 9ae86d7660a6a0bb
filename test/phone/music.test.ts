// The music check from modules/other-audio to the rhythm subscore.
import { OUTDOOR, ski, stand } from '~test/recorderRig';
import { appOn, PLATFORMS } from './appOn';
import { reboot } from './boot';

const LINKED = { proUnlocked: true, musicLinkEnabled: true, musicBpm: 120 };

describe.each(PLATFORMS)('on a locked %s phone', os => {
  async function recording(isPlaying, settings = LINKED) {
    const app = await appOn(os, device => reboot(device, { OtherAudio: { isPlaying } }));
    app.changeSettings(settings);
    await app.recorder.start(OUTDOOR);
    await app.phone.setLocked(true);
    return app;
  }

  async function skied(app) {
    await app.act([stand(4), ski(16), stand(4)]);
    return (await app.recorder.stop())[0];
  }

  test('rhythm is scored while music plays', async () => {
    const { run, turns } = await skied(await recording(async () => true));
    expect(run.subscores.rhythm).not.toBeNull();
    for (const { measures } of turns) expect(measures.beats).toBeCloseTo(2 * measures.seconds, 1);
  });

  test.each([
    ['nothing plays', async () => false],
    ['the system refuses', () => Promise.reject(new Error('The context is lost'))],
    ['the system never answers', () => new Promise(() => {})],
  ])('the run is scored without it when %s', async (_, isPlaying) => {
    const { run } = await skied(await recording(isPlaying));
    expect(run).toMatchObject({ score: expect.any(Number), subscores: { rhythm: null } });
  });

  test('turns lose the beat once the music is paused', async () => {
    let playing = true;
    const app = await recording(async () => playing);
    await app.act([stand(4), ski(16), stand(4)]);
    playing = false;
    const { turns } = await skied(app);
    expect([turns[0].measures.beats, turns.at(-1).measures.beats]).toEqual([
      expect.any(Number),
      null,
    ]);
  });

  test.each([{ musicLinkEnabled: false }, { musicBpm: null }])(
    'with %j the system is never asked',
    async off => {
      const isPlaying = jest.fn(async () => true);
      const { run } = await skied(await recording(isPlaying, { ...LINKED, ...off }));
      expect([run.subscores.rhythm, isPlaying.mock.calls]).toEqual([null, []]);
    },
  );
});
