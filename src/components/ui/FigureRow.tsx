import type { ReactNode } from 'react';

import { Column, Row } from './Layout';
import { useIsLargeText } from './useIsLargeText';

interface FigureRowProps {
  figure: ReactNode;
  gap?: number;
  /** The gap between the children. */
  textGap: number;
  children: ReactNode;
}

/** A figure beside its text, or above it when the text is large. */
export function FigureRow({ figure, gap = 12, textGap, children }: FigureRowProps) {
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  return (
    <Container gap={gap}>
      {figure}
      <Column isFlexible={!isLargeText} gap={textGap}>
        {children}
      </Column>
    </Container>
  );
}
