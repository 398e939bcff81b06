import { render, screen } from '@testing-library/react-native';
import React, { useEffect } from 'react';
import { ToastProvider, ToastSlot, useToast } from './ToastProvider';

jest.mock('./Toast', () => {
  const { Text } = require('react-native');
  return { Toast: ({ edge = 'window' }) => <Text>{edge}</Text> };
});

function Slots({ edges }) {
  const showToast = useToast();
  useEffect(() => showToast({ message: 'Saved' }), [showToast]);
  return edges.map(edge => <ToastSlot key={edge} edge={edge} />);
}

function createTree(edges) {
  return (
    <ToastProvider>
      <Slots edges={edges} />
    </ToastProvider>
  );
}

test('a toast moves to the window only when the last slot unmounts', async () => {
  await render(createTree(['top', 'bottom']));
  await screen.rerender(createTree(['bottom']));
  expect(screen.getByText('bottom')).toBeOnTheScreen();
  expect(screen.queryByText('window')).toBeNull();

  await screen.rerender(createTree([]));
  expect(screen.getByText('window')).toBeOnTheScreen();
});
