export { TrialChart } from './TrialChart';
