import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';

/** The columns that the set table's header and rows share. */
export const setColumns = StyleSheet.create({
  button: { width: TOUCH_TARGET },
  value: { flex: 1, minWidth: 0 },
});

export const COLUMN_GAP = 6;

/** The table keeps its columns, so its text grows less than other text. */
export const MAX_TABLE_FONT_SCALE = 1.4;
