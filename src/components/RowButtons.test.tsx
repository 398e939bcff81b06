import { fireEvent, render, screen } from '@testing-library/react-native';
import React, { use, useDeferredValue } from 'react';
import { RowButtons } from './RowButtons';

jest.mock('./IconButton', () => {
  const { Text } = require('react-native');
  return {
    IconButton: ({ label, onPress }) => <Text onPress={onPress}>{label}</Text>,
  };
});

const PENDING_PROMISE = new Promise(() => {});

function createButton(label, glyph) {
  return { label, glyph, onPress: jest.fn() };
}

/** Keeps every deferred render from being committed, as continuous typing does. */
function UrgentRowButtons({ buttons }) {
  const [initialButtons] = React.useState(buttons);
  if (useDeferredValue(buttons) !== initialButtons) {
    use(PENDING_PROMISE);
  }
  return <RowButtons buttons={buttons} />;
}

async function replaceButtonsUrgently(previousButtons, nextButtons) {
  await render(<UrgentRowButtons buttons={previousButtons} />);
  await screen.rerender(<UrgentRowButtons buttons={nextButtons} />);
}

test('a button has its new action before its new label', async () => {
  const previousButton = createButton('Call Xavier', 'phone');
  const nextButton = createButton('Call Xena', 'phone');
  await replaceButtonsUrgently([previousButton], [nextButton]);

  await fireEvent.press(screen.getByText('Call Xavier'));

  expect(nextButton.onPress).toHaveBeenCalledTimes(1);
  expect(previousButton.onPress).not.toHaveBeenCalled();
});

test('a button whose glyph changes is removed before the deferred render', async () => {
  await replaceButtonsUrgently(
    [createButton('Call Xavier', 'phone')],
    [createButton('E-mail Xena', 'mail')],
  );
  expect(screen.queryByText('Call Xavier')).toBeNull();
});
