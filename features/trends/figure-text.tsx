import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/constants/theme';

type Props = {
  /** A translation with its figure between asterisks, such as `*2* of 7`. */
  markedText: string;
  figureVariant: TextVariant;
  variant: TextVariant;
};

/** Draws the figure in a phrase larger than the words around it. */
export function FigureText({ markedText, figureVariant, variant }: Props): ReactElement {
  const [prefix, figure, suffix] = markedText.split('*');
  // Phones apply one line height to a whole line, so the nested texts take the figure's.
  const wordStyle = { lineHeight: TEXT_STYLES[figureVariant].lineHeight, letterSpacing: 0 };
  const renderWords = (words: string | undefined): ReactElement => (
    <AppText
      variant={variant}
      color="textSubtle"
      maxFontSizeMultiplier={MAX_FONT_SCALES[figureVariant]}
      style={wordStyle}
    >
      {words}
    </AppText>
  );

  return (
    <AppText variant={figureVariant} isTabular>
      {renderWords(prefix)}
      {figure}
      {renderWords(suffix)}
    </AppText>
  );
}
