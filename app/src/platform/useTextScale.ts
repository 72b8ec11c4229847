import { useWindowDimensions } from 'react-native';

/** 1 at the usual text size. */
export const useTextScale = () => useWindowDimensions().fontScale;
