import { render, renderHook } from '@testing-library/react-native';
import React, { Suspense, use, useDeferredValue } from 'react';
import { useValueAfterPaint } from './useValueAfterPaint';

const PENDING_PROMISE = new Promise(() => {});

/** Keeps the deferred render of any value but "first" from being committed. */
function SuspendingChild({ value }) {
  if (useDeferredValue(value) !== 'first') {
    use(PENDING_PROMISE);
  }
  return null;
}

function Recorder({ value, onRender }) {
  onRender(useValueAfterPaint(value));
  return (
    <Suspense>
      <SuspendingChild value={value} />
    </Suspense>
  );
}

test('the result follows the value', async () => {
  const { result, rerender } = await renderHook(
    value => useValueAfterPaint(value),
    { initialProps: 'first' },
  );
  await rerender('second');
  expect(result.current).toBe('second');
});

test('a render that is not committed does not get the new value', async () => {
  const onRender = jest.fn();
  const { rerender } = await render(
    <Recorder value="first" onRender={onRender} />,
  );
  await rerender(<Recorder value="second" onRender={onRender} />);
  expect(onRender).not.toHaveBeenCalledWith('second');
});
