import { screen } from '@testing-library/react-native';
import { ProductPickerSheet } from '../../components/catalog/ProductPickerSheet';
import { buildProduct } from '../../features/catalog/productRules';
import { createId } from '../../utils/ids';
import { renderWithApp } from '../utils';
import { fillField, pressButton, pressByRole } from '../utils/interactions';
import { renderNavigation } from '../utils/renderNavigation';

jest.useFakeTimers();

const records = {
  product: [
    buildProduct({ id: createId(), number: 'P-0001', name: 'Masking tape' }),
    buildProduct({
      id: createId(),
      number: 'S-0001',
      name: 'Skim coat',
      kind: 'service',
    }),
  ],
};

describe('product form', () => {
  const openNewProduct = async () => {
    await renderNavigation({ tab: 'Catalog', records });
    await pressButton('Add product');
    await pressButton('Description and number');
  };

  it('suggests a number that follows the kind', async () => {
    await openNewProduct();

    await pressByRole('radio', 'Service');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('S-0002');
  });

  it('keeps a typed number when the kind changes', async () => {
    await openNewProduct();

    await fillField('Number', 'X-9');
    await pressByRole('radio', 'Service');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('X-9');
  });

  it('rejects a number in use, ignoring letter case', async () => {
    await openNewProduct();

    await fillField('Name', 'Primer');
    await fillField('Number', 'p-0001');
    await pressButton('Save');

    expect(
      screen.getByText('“Masking tape” already has this number.'),
    ).toBeOnTheScreen();
  });
});

describe('product actions', () => {
  const [tape] = records.product;
  const bundle = buildProduct({
    id: createId(),
    kind: 'bundle',
    name: 'Masked wall',
    bundleItems: [{ productId: tape.id, qtyPerUnit: '2' }],
  });

  const chooseAction = async label => {
    await renderNavigation({
      tab: 'Catalog',
      records: { product: [tape, bundle] },
    });
    await pressButton(/^Masking tape/);
    await pressButton('More actions');
    await pressButton(label);
  };

  it('gives a duplicate the next number', async () => {
    await chooseAction('Duplicate');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(
      'Masking tape (copy)',
    );
    expect(screen.getByText('P-0002')).toBeOnTheScreen();
  });

  it('offers to restore an archived product', async () => {
    await chooseAction('Archive');

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });

  it('names the bundle that blocks a deletion', async () => {
    await chooseAction('Delete');

    expect(
      screen.getByText(/part of the bundle “Masked wall”/),
    ).toBeOnTheScreen();
  });
});

describe('ProductPickerSheet', () => {
  const renderPicker = async () => {
    const handlers = {
      onSelect: jest.fn(),
      onFreeText: jest.fn(),
      onClose: jest.fn(),
    };
    await renderWithApp(<ProductPickerSheet {...handlers} />, { records });
    return handlers;
  };

  const listSelectedNames = onSelect =>
    onSelect.mock.lastCall[0].map(product => product.name);

  it('returns several products in the order of selection', async () => {
    const { onSelect } = await renderPicker();

    await pressByRole('checkbox', /^Skim coat/);
    await pressByRole('checkbox', /^Masking tape/);
    await pressButton('Add 2 items');

    expect(listSelectedNames(onSelect)).toEqual(['Skim coat', 'Masking tape']);
  });

  it('appends a product created in place to the selection', async () => {
    const { onSelect } = await renderPicker();

    await pressByRole('checkbox', /^Skim coat/);
    await pressButton(/^New catalog item/);
    await fillField('Name', 'Primer');
    await pressButton('Save and add');

    expect(listSelectedNames(onSelect)).toEqual(['Skim coat', 'Primer']);
  });

  it('passes the query on as free text', async () => {
    const { onFreeText } = await renderPicker();

    await fillField('Search name or number', 'Move furniture');
    await pressButton(/^Free text line/);

    expect(onFreeText).toHaveBeenCalledWith('Move furniture');
  });
});
