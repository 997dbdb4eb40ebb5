import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { DialogProvider, useAsk } from '@/components/Dialog';
import { LayerStack } from '@/components/layers/LayerStack';
import { NotebookProvider } from '@/state/NotebookProvider';
import { ToastProvider, useOfferUndo } from '@/state/toasts';
import { memoryNotebook } from '../support/memoryNotebook';

/** The kit alone, over a real notebook, with its hooks handed to the test. */
async function renderKit() {
  jest.useRealTimers();
  const kit = await memoryNotebook();
  function Page() {
    Object.assign(kit, { ask: useAsk(), offerUndo: useOfferUndo() });
    return null;
  }
  renderRouter({
    index: () => (
      <NotebookProvider notebook={kit.notebook}>
        <ToastProvider>
          <LayerStack>
            <DialogProvider>
              <Page />
            </DialogProvider>
          </LayerStack>
        </ToastProvider>
      </NotebookProvider>
    ),
  });
  return kit;
}

const settle = (action) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(50);
  });

test('two questions each get their own answer, after they have gone', async () => {
  const kit = await renderKit();
  const answers = [];
  for (const title of ['First?', 'Second?']) {
    await settle(() =>
      kit
        .ask({ title, yes: 'Yes' })
        .then((isYes) =>
          answers.push([title, isYes, screen.queryByText(title, { includeHiddenElements: true })]),
        ),
    );
  }
  for (const name of ['Cancel', 'Yes'])
    await settle(() => fireEvent.press(screen.getByRole('button', { name })));
  expect(answers).toEqual([
    ['Second?', false, null],
    ['First?', true, null],
  ]);
});

test('a newer Undo replaces the last, and goes with the write that rules it out', async () => {
  const kit = await renderKit();
  const undo = async () => undefined;
  const canUndo = async () => (await kit.notebook.getPlaceNamed('Gym')) === null;
  await settle(() => kit.offerUndo({ message: 'Saved Mei', undo }));
  await settle(() => kit.offerUndo({ message: 'Saved Ravi', undo, canUndo }));
  await settle(() => kit.notebook.addPlace('Barn', 'other'));
  expect(screen.getByText(/^Saved/)).toHaveTextContent('Saved Ravi');
  await settle(() => kit.notebook.addPlace('Gym', 'other'));
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
