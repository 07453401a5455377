import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { PdfControls } from '@/services/pdfRenderer/contract';
import { PdfRenderer } from '@/services/pdfRenderer/PdfRenderer';

jest.mock('@/services/files', () => ({ absoluteUri: (path) => `file:///documents/${path}` }));

const nativeView = () => screen.UNSAFE_getByType('NativePdf');

function show() {
  const pdf = createRef<PdfControls>();
  const onPageChange = jest.fn();
  render(
    <PdfRenderer
      ref={pdf}
      fileUri="a.pdf"
      firstPage={7}
      marks={[]}
      onPageChange={onPageChange}
      onError={jest.fn()}
    />,
  );
  return { pdf, onPageChange };
}

test('a jump back to the opening page mounts a new native view, since its prop would not change', () => {
  const { pdf, onPageChange } = show();
  const first = nativeView();
  act(() => first.props.onPageChanged(9, 40));
  expect(nativeView().props).toMatchObject({ page: 7, source: { uri: 'file:///documents/a.pdf' } });

  act(() => pdf.current.showPage(7));
  expect(nativeView() === first).toBe(false);
  expect(onPageChange.mock.calls).toEqual([[9], [7]]);
});

test('a pinch changes no prop, and the zoom buttons go on from it', () => {
  const { pdf } = show();
  act(() => nativeView().props.onScaleChanged(1.2));
  expect(nativeView().props.scale).toBe(1);

  act(() => pdf.current.zoomBy(0.5));
  expect(nativeView().props.scale).not.toBe(1);
  expect(nativeView().props.scale).toBeCloseTo(1);

  act(() => nativeView().props.onScaleChanged(2));
  act(() => pdf.current.zoomBy(1.5));
  expect(nativeView().props.scale).toBe(3);
});
