import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import {
  buildAnswer,
  buildAttempt,
  buildFeedbackItem,
  buildLive,
  buildLiveResult,
  buildScore,
} from '../../../test/attemptFactories';
import { ATTEMPT_PATH, advanceTime, renderLoop } from '../../../test/practiceActions';
import { createSlowReply, mockApi, waitForSlowReply } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

function renderThink(answerOverrides) {
  const attempt = buildAttempt('think');
  return renderLoop({
    ...attempt,
    think: { ...attempt.think, answer: buildAnswer(answerOverrides) },
  });
}

function renderLiveResult(resultOverrides) {
  return renderLoop(
    buildAttempt('done', { live: buildLive({ result: buildLiveResult(resultOverrides) }) }),
  );
}

describe('Think', () => {
  test('a card has its status, correction, reason and alternative', async () => {
    await renderThink();

    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change a apple to an apple')).toBeOnTheScreen();
    expect(screen.getByText('Use “an” before a vowel sound.')).toBeOnTheScreen();
    expect(screen.getByText('Could I have an apple?')).toBeOnTheScreen();
  });

  test('the corrected sentence is not called more natural', async () => {
    await renderThink({ items: [buildFeedbackItem({ alternative: 'I want an apple.' })] });

    expect(screen.getByText('In your sentence')).toBeOnTheScreen();
    expect(screen.queryByText('More natural')).toBeNull();
  });

  test('a natural version of the whole answer follows the cards', async () => {
    await renderThink();

    expect(screen.getByText('One apple, please.')).toBeOnTheScreen();
  });

  test('an unconfirmed item is uncertain', async () => {
    await renderThink({ items: [buildFeedbackItem({ confirmed: false, willAutoSave: false })] });

    expect(screen.getByText('Uncertain')).toBeOnTheScreen();
  });

  test('an answer without items names what was checked', async () => {
    await renderThink({ items: [] });

    expect(screen.getByText('We checked articles, tense.')).toBeOnTheScreen();
  });

  test('an answer in the wrong language is not told that it has no mistakes', async () => {
    await renderThink({ items: [], score: buildScore({ capReason: 'wrong_language' }) });

    expect(screen.getByText(/isn’t in the language/)).toBeOnTheScreen();
    expect(screen.queryByText('No mistakes found')).toBeNull();
  });

  test('a model answer is saved', async () => {
    mockApi.onPut().reply(200, buildAttempt('think'));
    await renderThink();

    await pressButton('Save to Review: Two pears, please.');

    expect(mockApi.history.put[0].url).toBe(`${ATTEMPT_PATH}/model-answers/say-0/save`);
    expect(screen.getByLabelText('Remove from Review: Two pears, please.')).toBeOnTheScreen();
  });

  test('a failed save is undone', async () => {
    mockApi.onPut().networkError();
    await renderThink();

    await pressButton('Save to Review: an apple');

    expect(mockApi.history.put).toHaveLength(1);
    expect(screen.getByLabelText('Save to Review: an apple')).toBeOnTheScreen();
  });

  test('a failed save and a failed removal leave the item unsaved', async () => {
    mockApi.onPut().reply(createSlowReply(503));
    mockApi.onDelete().reply(503);
    await renderThink();
    await pressButton('Save to Review: an apple');
    await pressButton('Remove from Review: an apple');

    await waitForSlowReply();

    expect(mockApi.history.delete).toHaveLength(1);
    expect(screen.getByLabelText('Save to Review: an apple')).toBeOnTheScreen();
  });

  test('a confirmed item can be kept out of Review', async () => {
    mockApi.onDelete().reply(200, buildAttempt('think'));
    await renderThink();

    await pressButton('More options: an apple');
    await pressButton('Don’t add to Review');

    expect(mockApi.history.delete[0].url).toBe('/feedback/item-1/save');
    expect(screen.queryByText(/Goes to Review/)).toBeNull();
  });

  test('a saved item stays saved after a report', async () => {
    mockApi.onPut().reply(200, buildAttempt('think'));
    mockApi.onPost('/feedback/item-1/report').reply(204, '');
    await renderThink();
    await pressButton('Save to Review: an apple');

    await pressButton('More options: an apple');
    await pressButton(/^Report as offensive/);

    expect(screen.getByLabelText('Remove from Review: an apple')).toBeOnTheScreen();
  });

  test('an item is reported with its reason', async () => {
    mockApi.onPost('/feedback/item-1/report', { reason: 'offensive' }).reply(204, '');
    await renderThink();

    await pressButton('More options: an apple');
    await pressButton(/^Report as offensive/);

    expect(screen.getByText(/^Reported/)).toBeOnTheScreen();
  });

  test('a misheard transcript opens for editing', async () => {
    await renderThink();

    await pressButton('That’s not what I said');
    await pressButton(/^Edit the text/);

    expect(screen.getByLabelText('Your answer').props.value).toBe('I want a apple.');
  });
});

describe('the Rebuild result', () => {
  test('the score counts up beside the first score', async () => {
    await renderLoop(buildAttempt('rebuild'));

    await advanceTime(1000);

    expect(screen.getByLabelText('Score: 90 out of 100')).toHaveTextContent('90was 58');
    expect(screen.getByText('You fixed the point we found.')).toBeOnTheScreen();
  });

  test('"Save for later" queues Live and returns to Home', async () => {
    mockApi.onPost(`${ATTEMPT_PATH}/live`).reply(200, buildAttempt('live'));
    await renderLoop(buildAttempt('rebuild'));

    await pressButton('Save for later');

    expect(screen).toHavePathname('/');
  });

  test('a late response to "Save for later" does not close another screen', async () => {
    mockApi.onPost(`${ATTEMPT_PATH}/live`).reply(createSlowReply(200, buildAttempt('live')));
    await renderLoop(buildAttempt('rebuild'));
    await pressButton('Save for later');
    await pressButton('Close');
    await pressButton('Save and leave');
    act(() => router.navigate('/about'));

    await waitForSlowReply();

    expect(screen).toHavePathname('/about');
  });

  test('a failure to queue Live stays on the result', async () => {
    mockApi.onPost(`${ATTEMPT_PATH}/live`).networkError();
    await renderLoop(buildAttempt('rebuild'));

    await pressButton('Save for later');

    expect(screen.getByText('Much clearer')).toBeOnTheScreen();
  });
});

describe('the Live result', () => {
  test('it shows what remains for the can-do and the day', async () => {
    await renderLiveResult();

    expect(screen.getByText('2 more successes earn this can-do')).toBeOnTheScreen();
    expect(screen.getByText('2 loops to go')).toBeOnTheScreen();
  });

  test.each([
    ['isDailyTargetJustMet', 'Daily target reached!'],
    ['isCanDoJustAchieved', 'New can-do!'],
  ])('%s is celebrated', async (flagName, title) => {
    await renderLiveResult({ [flagName]: true });

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('a failed transfer is retried on the offered situation', async () => {
    const retry = buildAttempt('live', {
      id: 'attempt-2',
      kind: 'retry',
      think: null,
      rebuild: null,
    });
    mockApi.onPost('/attempts').reply(200, retry);
    mockApi.onGet('/attempts/attempt-2').reply(200, retry);
    await renderLiveResult({ retrySituationId: 'transfer-2' });

    await pressButton('Try this skill again');
    await advanceTime(100);

    expect(JSON.parse(mockApi.history.post[0].data).situationId).toBe('transfer-2');
    expect(screen).toHavePathname('/practice/attempt-2');
  });
});
