// Runs these tests over all of their cases.
import './track.test';
