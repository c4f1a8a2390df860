import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  listInput: {minHeight: 160, maxHeight: 280},
});
