import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';

export const RootView = styled(GestureHandlerRootView)`
  flex: 1;
`;
