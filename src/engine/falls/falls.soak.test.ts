// Runs these tests over all of their cases.
import './skiing.test';
import './wholeDay.test';
