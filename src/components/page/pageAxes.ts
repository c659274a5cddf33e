import type { ViewStyle } from 'react-native';

import type { Direction } from '../../types/project';

/** A box in logical coordinates. The block axis starts at the ruby side of a line. */
export interface LogicalBox {
  readonly inlineOffset: number;
  readonly inlineSize: number;
  readonly blockOffset: number;
  readonly blockSize: number;
}

/** Resolves the writing direction once, so that the views below need not branch on it. */
export interface PageAxes {
  readonly inlineSize: 'width' | 'height';
  readonly blockSize: 'width' | 'height';
  readonly inlineStart: 'left' | 'top';
  readonly blockStart: 'top' | 'right';
}

export const PAGE_AXES: Record<Direction, PageAxes> = {
  horizontal: { inlineSize: 'width', blockSize: 'height', inlineStart: 'left', blockStart: 'top' },
  vertical: { inlineSize: 'height', blockSize: 'width', inlineStart: 'top', blockStart: 'right' },
};

/** Positions a box given in ems. */
export function toBoxStyle(axes: PageAxes, em: number, box: LogicalBox): ViewStyle {
  return {
    position: 'absolute',
    [axes.inlineStart]: box.inlineOffset * em,
    [axes.inlineSize]: box.inlineSize * em,
    [axes.blockStart]: box.blockOffset * em,
    [axes.blockSize]: box.blockSize * em,
  };
}
