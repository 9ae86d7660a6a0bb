// A browser plays the simulator's scenarios and traces in place of sensors.
export { feed } from './simulator.web';
