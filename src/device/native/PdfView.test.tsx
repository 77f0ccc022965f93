import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn());

function renderPdfView() {
  const callbacks = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<PdfView path="/documents/12%.pdf" {...callbacks} />);
  return { ...callbacks, pdfProps: Pdf.mock.lastCall[0] };
}

it.each([
  ['android', 'file:///documents/12%25.pdf'],
  ['ios', 'file:///documents/12%2525.pdf'],
])('encodes the path once for each time that %s decodes it', (platform, uri) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(renderPdfView().pdfProps.source).toEqual({ uri });
});

it('reports the first page once the file has loaded', () => {
  const { pdfProps, onPageChange } = renderPdfView();

  pdfProps.onLoadComplete(12);

  expect(onPageChange).toHaveBeenCalledWith(1, 12);
});

it.each([
  ['Password required or incorrect password.', 'passwordProtected'],
  ['Load pdf failed. path=/documents/Password required.pdf', 'damaged'],
])('reports "%s" as %s', (message, expected) => {
  const { pdfProps, onError } = renderPdfView();

  pdfProps.onError(new Error(message));

  expect(onError).toHaveBeenCalledWith(expected);
});
