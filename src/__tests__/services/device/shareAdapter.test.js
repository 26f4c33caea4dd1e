import Share from 'react-native-share';
import { shareAdapter } from '../../../services/device/shareAdapter';
import { files, resetFileSystem } from './fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('./fakeBlobUtil'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const sharePdf = name =>
  shareAdapter.shareFile({
    uri: 'file:///documents/1.pdf',
    name,
    mimeType: 'application/pdf',
  });

beforeEach(() => {
  resetFileSystem();
  files.set('/documents/1.pdf', '%PDF');
});

it('shares a cached copy with a valid file name', async () => {
  await sharePdf('Invoice 2027/14.pdf');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/Invoice%202027-14.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('deletes the copy of the previous share', async () => {
  await sharePdf('first.pdf');

  await sharePdf('second.pdf');

  expect(files.has('/cache/shared/first.pdf')).toBe(false);
});

it('shares text without failing on cancellation', async () => {
  await shareAdapter.shareText('corbel_KEY');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'corbel_KEY',
    failOnCancel: false,
  });
});
