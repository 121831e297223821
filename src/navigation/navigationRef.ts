import {createNavigationContainerRef} from '@react-navigation/native';
import type {StackParamList} from '../utils/navigation';

export const navigationRef = createNavigationContainerRef<StackParamList>();
