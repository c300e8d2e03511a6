import { act, screen, waitFor } from '@testing-library/react-native';

import type { ModelTier } from '@/data/model-catalog';
import { listReports } from '@/lib/history/reported-replies';
import { createPhoneWithTiers } from '@/tests/utilities/document-files';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { submitRequest } from '@/tests/utilities/submit-request';
import { INTERNAL_ROOT } from '@/tests/utilities/test-phone';

const QUESTION = 'when does my passport expire';
const ANSWER = { sources: [1], answer: 'It expires on 2 August 2034.' };
const FILES = {
  [`${INTERNAL_ROOT}/Documents/Blank.txt`]: '',
  [`${INTERNAL_ROOT}/Documents/Passport.txt`]: { content: 'Name Asha\nDate of expiry 2 August 2034', ageDays: 5 },
  [`${INTERNAL_ROOT}/Documents/Notes one.txt`]: { content: 'First notes', ageDays: 5 },
  [`${INTERNAL_ROOT}/Documents/Notes two.txt`]: { content: 'Second notes', ageDays: 5 },
};

async function createPhone(reply: object | string, tiers: ModelTier[] = ['basic', 'standard']) {
  const phone = await createPhoneWithTiers(tiers, FILES);
  phone.services.languageModel.createReply = () => (typeof reply === 'string' ? reply : JSON.stringify(reply));
  return { phone, runtime: await renderApp(phone), model: phone.services.languageModel };
}

test('an answer shows its warning and the file that it cites', async () => {
  await createPhone(ANSWER);

  await submitRequest(QUESTION);

  expect(await screen.findByRole('button', { name: 'Passport.txt' })).toHaveTextContent(/Date of expiry/);
  expect(screen.getByText(ANSWER.answer)).toBeVisible();
  expect(screen.getByText(/AI can be wrong/)).toBeVisible();
});

test('Copy takes the text of the answer', async () => {
  const { phone } = await createPhone(ANSWER);
  await submitRequest(QUESTION);
  await screen.findByText('Found in');

  await pressControl('Copy reply');
  await screen.findByText('Reply copied');

  expect(phone.services.clipboard.text).toBe(ANSWER.answer);
});

test('Report stores the text of the answer', async () => {
  const { runtime } = await createPhone(ANSWER);
  await submitRequest(QUESTION);
  await screen.findByText('Found in');

  await pressControl('Report');
  await pressControl(/wrong|incorrect/i);

  await waitFor(async () => expect(await listReports(runtime.database)).toMatchObject([{ replyText: ANSWER.answer }]));
});

test('files without an answer are said to hold none', async () => {
  await createPhone({ sources: [], answer: '' });

  await submitRequest(QUESTION);

  expect(await screen.findByText('The files that I looked at don’t answer that.')).toBeVisible();
});

test('Stop keeps the words so far', async () => {
  const { model } = await createPhone(ANSWER);
  model.maxWordCount = 2;
  await submitRequest(QUESTION);
  await screen.findByText('It expires');

  await pressControl('Stop');

  expect(await screen.findByText('Stopped before the end.')).toBeVisible();
  expect(screen.getByText('It expires')).toBeVisible();
});

test.each([
  [['basic'], 'Needs Standard'],
  [['pro'], 'Needs Basic'],
] as [ModelTier[], string][])('with %j the reply says "%s"', async (tiers, expectedText) => {
  await createPhone(ANSWER, tiers);

  await submitRequest(QUESTION);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a reply that waits for a download shows the tier being downloaded', async () => {
  const { runtime } = await createPhone(ANSWER, ['basic']);
  const { store } = runtime.modelManager;
  const [basic, standard, pro, proMax] = store.getState().models;
  act(() => store.setState({ models: [basic, standard, { ...pro, state: 'downloading' }, proMax] }));

  await submitRequest(QUESTION);

  expect(await screen.findByRole('heading', { name: 'Downloading Pro' })).toBeVisible();
});

test('a file without text is said to have none, and Retry is not offered', async () => {
  await createPhone('');

  await submitRequest('summarise blank.txt');

  await screen.findByText(/holds no text/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('with several matching documents, the user chooses the one to summarise', async () => {
  const { model } = await createPhone('A short summary.');
  await submitRequest('summarise the notes');

  await pressControl('Notes two.txt');

  expect(await screen.findByText('A short summary.')).toBeVisible();
  expect(model.requests.map((request) => request.userPrompt)).toEqual([expect.stringContaining('Second notes')]);
});
