import { StyleSheet } from 'react-native';

export const COMMENT_AVATAR_SIZE = 32;

export const commentStyles = StyleSheet.create({
  row: { paddingTop: 8, paddingBottom: 12 },
  body: { marginLeft: COMMENT_AVATAR_SIZE + 12 },
});
