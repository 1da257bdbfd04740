import { useWindowDimensions } from 'react-native';

const LETTER_WIDTH = 13;

/** Whether a drawer's large title keeps to one line, with `besideIt` points of the width taken. */
export function useFitsAsTitle(title: string, besideIt: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return title.length * LETTER_WIDTH * fontScale <= width - besideIt;
}
