import { testMutations } from '~test/mutations';

testMutations(1);
