import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {StackParamList} from '../utils/navigation';

export const Stack = createNativeStackNavigator<StackParamList>();
