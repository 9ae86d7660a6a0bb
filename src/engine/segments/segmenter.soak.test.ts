// Runs these tests over all of their cases.
import './cables.test';
import './hall.test';
import './height.test';
import './segmenter.test';
