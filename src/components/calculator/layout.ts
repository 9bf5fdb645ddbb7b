import { size, space } from '../ui';

/** The smallest phone that the app serves. */
export const SMALL_PHONE = { width: 375, height: 667 } as const;

const KEY_COLUMNS = 6;
const KEY_ROWS = 6;
const TABLET_WIDTH = 700;

export interface KeyGrid {
  readonly keyWidth: number;
  readonly keyHeight: number;
  readonly gap: number;
  readonly margin: number;
  readonly scale: number;
}

export interface Layout {
  readonly width: number;
  readonly height: number;
  readonly sideBySide: boolean;
  /** How much larger the display's type is than on the smallest phone. */
  readonly scale: number;
  readonly displayWidth: number;
  /** From under the header to the foot of the blade. */
  readonly displayHeight: number;
  readonly columnWidth: number;
  /** The height of the entry line, the readout, the blade and the soft menu. */
  readonly barHeight: number;
  readonly keypadWidth: number;
  /** Where there is room over the keypad for a whole soft menu, the grid of its keys. */
  readonly wholeMenu: KeyGrid | undefined;
  readonly keys: KeyGrid;
}

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

function menuGrid(keys: KeyGrid, width: number, height: number): KeyGrid {
  const [columns, rows] = height > width ? [3, 8] : [5, 5];
  const share = (room: number, count: number): number =>
    Math.floor((room - 2 * keys.margin + keys.gap) / count - keys.gap);
  return {
    ...keys,
    keyWidth: share(width, columns),
    keyHeight: Math.max(size.touch, share(height - 1, rows)),
    scale: 1.25,
  };
}

/** Every size on the calculator follows from the room that it has, so nothing is measured and nothing jumps. */
export function layoutFor(width: number, height: number): Layout {
  const sideBySide = width > height || width >= TABLET_WIDTH;
  const keypadWidth = sideBySide ? Math.round(clamp(width * 0.46, 0, 480)) : width;
  const displayWidth = sideBySide ? width - keypadWidth : width;
  const roomInHeight = sideBySide ? height / 400 : height / SMALL_PHONE.height;
  const scale = clamp(Math.min(displayWidth / 360, roomInHeight), 1, 1.5);
  const barHeight = Math.round(size.touch * scale);

  const gap = Math.round(space.xs * scale);
  const margin = gap + space.xxs;
  const gaps = (KEY_ROWS - 1) * gap + 2 * margin;
  const keyWidth = (keypadWidth - gaps) / KEY_COLUMNS;
  const fairHeight = sideBySide ? (height - barHeight - gaps) / KEY_ROWS : height * 0.067;
  const keyHeight = Math.floor(clamp(fairHeight, 40, clamp(height * 0.085, 56, 80)));
  const keypadHeight = barHeight + KEY_ROWS * keyHeight + gaps;
  const keys = { keyWidth, keyHeight, gap, margin, scale: clamp(Math.min(keyWidth / 57, keyHeight / 44), 1, 1.25) };
  const menuHeight = height - size.touch - (keypadHeight - barHeight);

  return {
    width,
    height,
    sideBySide,
    scale,
    displayWidth,
    displayHeight: height - size.touch - (sideBySide ? 0 : keypadHeight),
    columnWidth: Math.round(displayWidth * 0.355),
    barHeight,
    keypadWidth,
    wholeMenu: sideBySide && menuHeight > 3 * size.touch ? menuGrid(keys, keypadWidth, menuHeight) : undefined,
    keys,
  };
}
