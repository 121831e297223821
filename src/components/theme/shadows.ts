import type {ViewStyle} from 'react-native';

export const FLOATING_SHADOW: ViewStyle = {
  boxShadow: '0 8px 24px rgba(11, 12, 14, 0.18)',
};
