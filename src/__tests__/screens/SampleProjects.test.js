import { screen } from '@testing-library/react-native';
import { selectSamples } from '../../features/samples/samplesSelectors';
import { cloneSamplePositions } from '../../features/samples/samplesThunks';
import { createTestStore } from '../utils';
import { buildLine, buildStoredDraft } from '../utils/documentFixtures';
import { fillField, pressButton } from '../utils/interactions';
import { TREE } from '../utils/positionFixtures';
import { renderDocument, renderRoute } from '../utils/renderDocumentScreens';

const sample = { id: 'flat', version: 1, name: 'Small flat', positions: TREE };
const records = { sampleProject: [sample] };

const openSample = async () => {
  await renderRoute({ name: 'SampleProjects' }, records);
  await pressButton(/^Small flat/);
};

describe('sample projects', () => {
  it('renames a sample', async () => {
    await openSample();

    await pressButton('Rename sample');
    await fillField('Name', 'Studio');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Studio' })).toBeOnTheScreen();
  });

  it('deletes a sample after confirmation', async () => {
    await openSample();

    await pressButton('Delete sample');
    await pressButton('Delete');

    expect(screen.getByText('No sample projects yet')).toBeOnTheScreen();
  });

  it('adds a sample to an open draft', async () => {
    await renderDocument(buildStoredDraft(), records);

    await pressButton('Sample');
    await pressButton(/^Small flat/);

    expect(screen.getByText(/^Net €4,000\.00/)).toBeOnTheScreen();
  });

  it('replaces the sample of the same name', async () => {
    const { store } = await renderDocument(
      buildStoredDraft({ subject: 'small flat' }),
      records,
    );
    await pressButton('More actions');
    await pressButton('Save as sample');
    await pressButton('Save');

    await pressButton('Replace');

    expect(selectSamples(store.getState())).toMatchObject([
      { id: 'flat', positions: [{ text: 'Walls' }] },
    ]);
  });

  it('makes a line of a deleted product a free line', async () => {
    const { store } = await createTestStore();

    const [line] = await store.dispatch(
      cloneSamplePositions({
        positions: [buildLine({ productId: 'deleted' })],
      }),
    );

    expect(line.productId).toBeNull();
  });
});
