import { measureVoiceActivity } from './voiceActivity';

const repeat = (decibels, count) => new Array(count).fill(decibels);

test.each([-65, -50, -30])(
  'counts the silence after speech over a noise floor of %d dB',
  (floor) => {
    const samples = [...repeat(floor, 10), ...repeat(floor + 15, 20), ...repeat(floor + 2, 30)];

    expect(measureVoiceActivity(samples)).toMatchObject({ hasSpeech: true, silentSampleCount: 30 });
  },
);

test('steady noise is silence, also after the low samples of the start-up', () => {
  const samples = [-160, -160, ...repeat(-30, 8)];

  expect(measureVoiceActivity(samples)).toMatchObject({ isSilent: true, silentSampleCount: 0 });
});

test('a click does not start the silence count', () => {
  const samples = [...repeat(-60, 10), -20, ...repeat(-60, 80)];

  expect(measureVoiceActivity(samples).silentSampleCount).toBe(0);
});

test('a recording without metering is left to the server', () => {
  expect(measureVoiceActivity([]).isSilent).toBe(false);
});
