import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';

import type {StackParamList} from '../navigation/routes';

export type AppNavigation = StackNavigationProp<StackParamList>;

export const useAppNavigation = useNavigation<AppNavigation>;
