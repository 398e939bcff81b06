import React from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

interface SectionHeadingProps {
  title: string;
}

export function SectionHeading({
  title,
}: SectionHeadingProps): React.JSX.Element {
  return (
    <AppText
      role="heading"
      variant="section"
      color="muted"
      className="px-3.5 pb-1.5 pt-1"
    >
      {title}
    </AppText>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: React.ReactNode;
}

/** A card of rows, with an optional heading above and explanation below. */
export function Section({
  title,
  footer,
  children,
}: SectionProps): React.JSX.Element {
  return (
    <View>
      {title !== undefined && <SectionHeading title={title} />}
      <Card>{children}</Card>
      {footer !== undefined && (
        <AppText variant="caption" color="muted" className="px-3.5 pt-2">
          {footer}
        </AppText>
      )}
    </View>
  );
}
