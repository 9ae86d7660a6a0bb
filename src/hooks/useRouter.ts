import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { StackRoutes } from '~/lib/routes';

export type SceneProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useRouter() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
