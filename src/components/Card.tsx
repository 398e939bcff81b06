import React from 'react';
import { View, type ViewProps } from 'react-native';
import { INVISIBLE_CLASS } from './invisible-class';

export function Card({
  className = '',
  ...viewProps
}: ViewProps): React.JSX.Element {
  return (
    <View
      className={`overflow-hidden rounded-card bg-card ${className}`}
      {...viewProps}
    />
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  /** Keeps its size and its views, and shows nothing. */
  isBlank?: boolean;
  children: React.ReactNode;
}

/** One row's share of a card, for virtualized lists that no `Card` can wrap. */
export function CardSegment({
  isFirst,
  isLast,
  isBlank = false,
  children,
}: CardSegmentProps): React.JSX.Element {
  return (
    <View
      aria-hidden={isBlank}
      // Android would otherwise move the children whenever the segment starts or stops clipping.
      collapsable={false}
      className={`bg-card ${isFirst ? 'overflow-hidden rounded-t-card' : ''} ${isLast ? 'overflow-hidden rounded-b-card' : ''} ${isBlank ? INVISIBLE_CLASS : ''}`}
    >
      {children}
    </View>
  );
}
