// Runs these tests over all of their cases.
import './runBuilder.test';
