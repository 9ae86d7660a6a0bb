import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { Root } from '~/root';
import { launch } from '~/services';

void launch();
registerRootComponent(Root);
