// Runs these tests over all of their cases.
import './simulate.test';
